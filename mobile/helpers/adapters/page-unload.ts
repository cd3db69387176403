/** A phone has no page to reload or close. Returns how to stop asking. */
export function askBeforeUnload(): () => void {
  return () => undefined;
}
