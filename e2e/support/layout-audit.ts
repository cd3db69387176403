import type { Page } from '@playwright/test';

/** The narrowest phone that the app supports. */
export const smallPhone = { width: 320, height: 640 };

/**
 * Call it before the app loads. A browser has no font scale for the app to follow, so this does
 * what a phone's "large text" does: it enlarges the type and leaves boxes and icons as they are.
 */
export async function enlargeText(page: Page, scale = 1.4) {
  await page.addInitScript((by) => {
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const enlarged = rule.replace(
        /(font-size|line-height):([\d.]+)px/g,
        (_, property, size) => `${property}:${size * by}px`,
      );
      return insertRule.call(this, enlarged, index);
    };
  }, scale);
}

/** Runs in the page. */
function findLayoutFaults(): string[] {
  const SLACK = 2;
  const LONGEST_WORD = 16;
  const layer = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  // A tab that was left lies under the open one.
  const coveredScreens = [...layer.querySelectorAll('[aria-hidden=true]')].filter(
    ({ clientHeight }) => clientHeight > innerHeight / 2,
  );
  const isDrawn = (element: Element) =>
    !coveredScreens.some((screen) => screen.contains(element)) &&
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const ancestry = (element: Element | null): Element[] =>
    element ? [element, ...ancestry(element.parentElement)] : [];
  const scrolls = (element: Element) => /auto|scroll/.test(getComputedStyle(element).overflow);
  const shortens = (element: Element) => {
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    return textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
  };
  const shared = (a: DOMRect, b: DOMRect) =>
    new DOMRect(
      Math.max(a.left, b.left),
      Math.max(a.top, b.top),
      Math.max(0, Math.min(a.right, b.right) - Math.max(a.left, b.left)),
      Math.max(0, Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top)),
    );

  const faults = new Set<string>();
  const words: { text: string; element: Element; box: DOMRect; scroller?: Element }[] = [];
  const texts = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    const element = node.parentElement!;
    if (!isDrawn(element)) continue;
    const around = ancestry(element);
    const scroller = around.find(scrolls);
    const frames = around
      .slice(0, scroller && around.indexOf(scroller))
      .filter((frame) => /hidden|clip/.test(getComputedStyle(frame).overflow));

    for (const { 0: text, index } of node.data.matchAll(/[\p{L}\p{N}₽]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      const pieces = [...range.getClientRects()];
      const whole = range.getBoundingClientRect();
      // A glyph's box is taller than its ink, and may reach into the next line.
      const inked = (piece: DOMRect) =>
        new DOMRect(piece.x, piece.y + piece.height / 4, piece.width, piece.height / 2);
      const first = inked(pieces[0] ?? whole);
      const box = frames.reduce(
        (seen, frame) => shared(seen, frame.getBoundingClientRect()),
        first,
      );
      if (box.width * box.height === 0) continue;

      if (Math.abs(whole.height - pieces[0]!.height) > SLACK && text.length <= LONGEST_WORD) {
        faults.add(`broken word: ${text}`);
      }
      const isCut = first.width - box.width > SLACK || first.height - box.height > SLACK;
      if (isCut && !frames.some(shortens)) faults.add(`cut off: ${node.data}`);
      words.push({ text: node.data, element, box, scroller });
    }
  }

  const controls = [...layer.querySelectorAll('[role=button], [role=checkbox], [role=switch]')]
    .filter((control) => isDrawn(control))
    .filter((control) => getComputedStyle(control).backgroundColor !== 'rgba(0, 0, 0, 0)')
    .map((element) => ({
      text: element.ariaLabel ?? element.textContent,
      element,
      box: element.getBoundingClientRect(),
      scroller: ancestry(element).find(scrolls),
    }));

  // What floats over a list is no fault, so only things that scroll together are compared.
  for (const [index, word] of words.entries()) {
    for (const other of [...words.slice(index + 1), ...controls]) {
      if (other.scroller !== word.scroller || other.element.contains(word.element)) continue;
      const { width, height } = shared(word.box, other.box);
      if (width > SLACK && height > SLACK) faults.add(`overlap: ${word.text} × ${other.text}`);
    }
  }
  return [...faults];
}

/** Words that break in the middle, are cut off, or lie under something, on the topmost layer. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(findLayoutFaults);
}
