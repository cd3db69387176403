import { announceInApp, type Notifier } from './announcement';

/** A toast needs no permission, and has its own button. */
export const notifier: Notifier = {
  announce: async (announcement) => announceInApp(announcement),
  askOnce: async () => undefined,
  onTap: () => () => undefined,
};
