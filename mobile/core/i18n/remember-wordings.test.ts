import { createInstance } from 'i18next';
import { rememberWordings } from './remember-wordings';

async function counted() {
  const i18n = createInstance();
  await i18n.init({
    lng: 'ru',
    resources: {
      ru: { common: { add: 'Добавить {{name}}' }, venue: { add: 'В корзину' } },
      en: { common: { add: 'Add {{name}}' } },
    },
    defaultNS: 'common',
  });
  const translate = jest.spyOn(i18n, 't');
  rememberWordings(i18n);
  return { i18n, translate };
}

test("a wording is worked out once, whichever component's `t` asks for it", async () => {
  const { i18n, translate } = await counted();
  const ask = () => i18n.getFixedT('ru', 'venue')('add', { name: 'суп' });

  expect([ask(), ask()]).toEqual(['В корзину', 'В корзину']);
  expect(translate).toHaveBeenCalledTimes(1);
});

test('another value, namespace or language gets its own wording', async () => {
  const { i18n } = await counted();
  expect(i18n.t('add', { name: 'суп' })).toBe('Добавить суп');
  expect(i18n.t('add', { name: 'чай' })).toBe('Добавить чай');
  expect(i18n.t('add', { ns: 'venue', name: 'чай' })).toBe('В корзину');

  await i18n.changeLanguage('en');
  expect(i18n.t('add', { name: 'чай' })).toBe('Add чай');
});
