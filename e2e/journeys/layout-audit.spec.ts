import { expect, test } from '@playwright/test';
import { layoutFaults } from '../support/layout-audit';

for (const [markup, faults] of [
  ['<p>Борщ со сметаной</p><p>450 ₽</p>', []],
  ['<p style="width: 40px; overflow-wrap: anywhere">Филадельфия</p>', ['broken word: Филадельфия']],
  ['<p style="width: 40px; overflow: hidden">Филадельфия</p>', ['cut off: Филадельфия']],
  ['<p>450</p><p style="margin-top: -34px">Борщ</p>', ['overlap: 450 × Борщ']],
] as const) {
  test(`the layout audit finds ${faults[0] ?? 'nothing on a sound page'}`, async ({ page }) => {
    await page.setContent(markup);
    expect(await layoutFaults(page)).toEqual(faults);
  });
}
