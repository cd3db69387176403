/** A browser's back button belongs to its history. */
export function takeBackButton(_onBack: () => void): () => void {
  return () => undefined;
}
