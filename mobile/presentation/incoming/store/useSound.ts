import { create } from 'zustand';

interface Sound {
  /** A browser plays nothing until its page has been tapped, and a phone nothing during a call. */
  blocked: boolean;
  /** Call it from a tap. */
  unblock: () => void;
}

export const useSound = create<Sound>(() => ({ blocked: false, unblock: () => undefined }));
