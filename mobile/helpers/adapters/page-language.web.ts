/** A screen reader picks its voice, and the browser its hyphens, by the page's language. */
export function declareLanguage(language: string, title: string): void {
  document.documentElement.lang = language;
  document.title = title;
}
