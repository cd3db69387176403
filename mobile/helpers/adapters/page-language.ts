// A phone has no page whose language and title could be declared.
export function declareLanguage(_language: string, _title: string): void {}
