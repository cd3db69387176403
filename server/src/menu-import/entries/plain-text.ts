import { visibleText } from '@yuzhny-stol/contract';
import { compile } from 'html-to-text';

const markup =
  /<\/?(?:p|br|div|span|b|i|u|em|strong|ul|ol|li|a|img|h\d|table|font|script|style)(?:\s[^<>]*)?\/?>|&(?:[a-z]{2,8}|#x?[\da-f]{2,6});/i;

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      options: { uppercase: false },
    })),
  ],
});

export function plainText(text: string): string {
  if (!markup.test(text)) return text;
  // Without tags for it, a line break in the cell is all that parts the lines.
  const html = /<(?:p|br|div|li)\b/i.test(text) ? text : text.replaceAll('\n', '<br>');
  return visibleText(htmlToText(html));
}
