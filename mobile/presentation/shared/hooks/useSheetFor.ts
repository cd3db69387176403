import { useState } from 'react';

export interface SheetControls {
  open: boolean;
  onClose: () => void;
}

interface SheetFor<Subject> {
  /** Stays while the sheet slides out. */
  subject: Subject | undefined;
  /** Changes at each opening. As the sheet's `key`, it gives a fresh form. */
  opening: number;
  controls: SheetControls;
  show: (subject?: Subject) => void;
}

/** The state of a sheet that is opened for one row of a list, or for a new one. */
export function useSheetFor<Subject = never>(openAtFirstFor?: Subject): SheetFor<Subject> {
  const [state, setState] = useState({
    open: openAtFirstFor !== undefined,
    opening: 0,
    subject: openAtFirstFor,
  });
  return {
    subject: state.subject,
    opening: state.opening,
    controls: { open: state.open, onClose: () => setState((last) => ({ ...last, open: false })) },
    show: (subject) => setState(({ opening }) => ({ open: true, opening: opening + 1, subject })),
  };
}
