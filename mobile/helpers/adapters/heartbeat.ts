/** Calls `beat` at a steady pace. Returns how to stop. */
export function startHeartbeat(everyMs: number, beat: () => void): () => void {
  const timer = setInterval(beat, everyMs);
  return () => clearInterval(timer);
}
