/**
 * Not the `storage` event: a tab that followed another's checkout as it happened would finish it
 * first, and the order would open in the tab that nobody is looking at.
 */
export function onReturnToTab(listener: () => void): void {
  window.addEventListener('focus', listener);
}
