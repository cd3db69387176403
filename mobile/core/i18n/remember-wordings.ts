import type { i18n as I18n } from 'i18next';

type Translate = (key: string, options?: object) => string;

const MOST_WORDINGS = 2000;

/**
 * i18next resolves a key anew at every call, and a list asks for the same few wordings in each
 * row. Every `t`, a component's too, goes through the instance's own, which this replaces.
 */
export function rememberWordings(i18n: I18n): void {
  const translate = i18n.t as Translate;
  const wordings = new Map<string, string>();

  const recall: Translate = (...request) => {
    const id = i18n.language + JSON.stringify(request);
    const wording = wordings.get(id) ?? translate(...request);
    if (wordings.size >= MOST_WORDINGS) wordings.clear();
    wordings.set(id, wording);
    return wording;
  };
  Object.assign(i18n, { t: recall });
}
