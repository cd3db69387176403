// A phone runs one copy of the app, so nobody else writes to its storage.
export function onReturnToTab(_listener: () => void): void {}
