import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { layoutFaults } from './layout-audit';

export type Language = 'ru' | 'en';

interface ShownText {
  text: string;
  /** Cut short with an ellipsis, or lying past the side of the window where nothing scrolls. */
  fault?: 'clipped' | 'overflowing';
}

// No Russian sentence is one small Latin word, so there even a key without a dot gives itself away.
const rawKey: Record<Language, RegExp> = {
  ru: /^[a-z][\w.:]*$|{{|\bundefined\b|\bNaN\b/,
  en: /^[a-z]\w*([.:]\w+)+$|{{|\bundefined\b|\bNaN\b/,
};

function russianWords(text: string): string[] {
  return text.toLowerCase().match(/[а-яё]{2,}/g) ?? [];
}

/** Runs in the page. Lists what is drawn, and what a screen reader would say. */
function readScreen(): ShownText[] {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));

  return [...document.body.querySelectorAll('*')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element): ShownText[] => {
      const spoken = ['aria-label', 'placeholder', 'alt'].flatMap((name) => {
        const text = element.getAttribute(name);
        return text ? [{ text }] : [];
      });
      const text = [...element.childNodes]
        .map((node) => (node instanceof Text ? node.data : ''))
        .join('')
        .trim();
      if (!text) return spoken;
      const { left, right } = element.getBoundingClientRect();
      if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element)) {
        return [...spoken, { text, fault: 'overflowing' }];
      }
      const isCut =
        getComputedStyle(element).textOverflow === 'ellipsis' &&
        element.scrollWidth > element.clientWidth;
      return [...spoken, { text, fault: isCut ? 'clipped' : undefined }];
    });
}

async function barriersOn(page: Page): Promise<string[]> {
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ['violations'] })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html}`));
}

/**
 * Call it before the app loads. Returns a way to list the faults of the screen in view.
 * Names and reviews are Russian in either language, so a word that the server sent is no fault.
 */
export async function auditScreens(page: Page, language: Language) {
  // The language switch names each language in its own words.
  const serverWords = new Set(['русский']);
  await page.addInitScript(axe.source);
  await page.route('**/api/**', async (route) => {
    const response = await route.fetch();
    for (const word of russianWords(await response.text())) serverWords.add(word);
    await route.fulfill({ response });
  });

  function faultOf({ text, fault }: ShownText): string | undefined {
    const words = russianWords(text);
    if (rawKey[language].test(text)) return 'raw key';
    if (language === 'en' && words.some((word) => !serverWords.has(word))) return 'untranslated';
    const isData = words.some((word) => serverWords.has(word));
    return fault === 'clipped' && isData ? undefined : fault;
  }

  return async (): Promise<string[]> => {
    await expect(page.getByRole('progressbar', { name: /^(Загрузка|Loading)$/ })).toHaveCount(0);
    await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
    const textFaults = (await page.evaluate(readScreen)).flatMap((shown) => {
      const fault = faultOf(shown);
      return fault ? [`${fault}: ${shown.text}`] : [];
    });
    return [...textFaults, ...(await layoutFaults(page)), ...(await barriersOn(page))];
  };
}
