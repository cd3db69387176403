// First: Hermes has no Intl.PluralRules, and i18next reads it as it starts.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { declareLanguage } from '@/helpers/adapters/page-language';
import { en } from '@/locales/en';
import { ru } from '@/locales/ru';
import { groupDigits } from './format';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ru;
  }
}

export const languages = ['ru', 'en'] as const;
export type Language = (typeof languages)[number];

/** For code outside components. A component uses `useTranslation`, which follows the language. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { ru, en },
  lng: 'ru',
  fallbackLng: 'ru',
  defaultNS: 'common',
  initAsync: false,
  // React never reads a string as markup.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('grouped', groupDigits);

export function setLanguage(language: Language): void {
  if (language !== i18n.language) void i18n.changeLanguage(language);
  declareLanguage(language, i18n.t('appName'));
}
