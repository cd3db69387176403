/** Chromium slows a hidden tab's timers to one a minute, but leaves a worker's alone. */
export function startHeartbeat(everyMs: number, beat: () => void): () => void {
  const worker = new Worker('/heartbeat-worker.js');
  worker.onmessage = beat;
  worker.postMessage(everyMs);
  return () => worker.terminate();
}
