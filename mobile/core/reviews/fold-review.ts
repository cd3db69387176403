import { visibleText } from '@yuzhny-stol/contract';

const LINES = 5;
const LETTERS = 240;
/** Unfolding must bring more than a word or two. */
const LEAST_HIDDEN = 80;

/** The text to show, and its start where it is long enough to fold. */
export function foldReview(stored: string): { whole: string; start: string | null } {
  // Reviews that were written before blank lines were collapsed may still have them.
  const whole = visibleText(stored);
  const lines = whole.split('\n');
  if (lines.length <= LINES + 1 && whole.length <= LETTERS + LEAST_HIDDEN) {
    return { whole, start: null };
  }
  const letters = Array.from(lines.slice(0, LINES).join('\n'));
  const cut = letters.slice(0, LETTERS).join('');
  const start = letters.length > LETTERS ? cut.replace(/\s\S{0,30}$/u, '') : cut;
  return { whole, start: start === whole ? null : `${start.replace(/[\s.,;:]+$/, '')}…` };
}
