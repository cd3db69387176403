// A joiner, a variation selector or a tag draws nothing by itself, but shapes the emoji before it.
const invisible =
  /([\p{Extended_Pictographic}\p{Emoji_Modifier}][\u200D\uFE0F\u{E0020}-\u{E007F}]+)|[\p{Default_Ignorable_Code_Point}\u2800]/gu;

// No script stacks more on one letter. A longer pile draws over the lines around it, and
// normalising it takes quadratic time: seconds for one request's body.
const piledMarks = /(\p{M}{4})\p{M}+/gu;

/**
 * Text as it looks, so that what looks the same is the same: composed letters, single plain spaces,
 * at most one blank line in a row, and nothing that draws nothing.
 */
export function visibleText(typed: string): string {
  return typed
    .replace(invisible, '$1')
    .replace(piledMarks, '$1')
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** The same, for what is shown on one line. */
export function visibleLine(typed: string): string {
  return visibleText(typed).replace(/\n+/g, ' ');
}
