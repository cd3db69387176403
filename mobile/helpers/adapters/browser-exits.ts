// A phone has no ways out of a screen but the navigator's.

export function watchBrowserExits(): void {}

export function guardBrowserExits(_mayLeave: () => Promise<boolean>): () => void {
  return () => undefined;
}
