/**
 * Runs `task` once the coming frame is on screen, and returns how to call it off. It stands in for
 * React's transitions, which FlashList cannot be drawn in: it takes new rows while it renders, so
 * an interrupted render leaves it with rows that the screen does not have.
 */
export function afterPaint(task: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(task)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
