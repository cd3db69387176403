import type { Locator, Page } from '@playwright/test';
import type { Order } from '@yuzhny-stol/contract';

export function incomingCard(page: Page, { number }: Pick<Order, 'number'>): Locator {
  return page.getByRole('article', { name: `Заказ № ${number}`, exact: true });
}

/** A toast, or a notice of something gone wrong. */
export function alertSaying(page: Page, text: string | RegExp): Locator {
  return page.getByRole('alert').filter({ hasText: text });
}

/** Reloads the page with an ear on its audio. Returns whether a sound is playing at that moment. */
export async function listenForSound(page: Page): Promise<() => Promise<boolean>> {
  await page.addInitScript(() => {
    const players = new Set<HTMLMediaElement>();
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      players.add(this);
      return play.call(this);
    };
    const isHeard = (audio: HTMLMediaElement) =>
      audio.loop && !audio.paused && !audio.muted && audio.currentTime > 0;
    Object.assign(window, { isRinging: () => [...players].some(isHeard) });
  });
  await page.reload();
  return () => page.evaluate<boolean>('isRinging()');
}
