let guard: { mayLeave: () => Promise<boolean>; state: unknown; address: string } | null = null;

/** The router follows the history without asking its screens, so the event is held back from it. */
async function holdBack(event: PopStateEvent): Promise<void> {
  if (!guard) return;
  event.stopImmediatePropagation();
  const { mayLeave, state, address } = guard;
  if (!(await mayLeave())) return history.pushState(state, '', address);
  guard = null;
  window.dispatchEvent(new PopStateEvent('popstate', { state: event.state }));
}

/** Call it before the router starts: the window calls its listeners in the order of adding. */
export function watchBrowserExits(): void {
  window.addEventListener('popstate', holdBack);
  window.addEventListener('beforeunload', (event) => guard && event.preventDefault());
}

/** Guards reloading, closing and the browser's own Back button. Returns how to stop guarding. */
export function guardBrowserExits(mayLeave: () => Promise<boolean>): () => void {
  guard = { mayLeave, state: history.state, address: location.href };
  return () => {
    guard = null;
  };
}
