const yes =
  /^(?:да|д|есть(?: в наличии)?|в наличии|в продаже|доступ[а-я]*|актив[а-я]*|опубликован[а-я]*|вкл|истина|y|yes|t|true|on|active|enabled|published|available|in ?stock|[+✓✔✅])$/;
const no =
  /^(?:нет(?: в наличии| в продаже)?|н|не ?(?:доступ|актив)[а-я]*|не в наличии|отсутствует|закончил[а-я]*|распродан[а-я]*|(?:на |в )?стоп[а-я -]*|скрыт[а-я]*|снят[а-я]*|выкл|ложь|n|no|f|false|off|inactive|disabled|hidden|unavailable|not available|sold ?out|out ?of ?stock|[-–—✗✘❌])$/;

/** A number is what is left in stock. Null for what says neither yes nor no. */
export function readAvailability(cell: string): boolean | null {
  const text = cell
    .toLowerCase()
    .replace(/[.!\uFE0F]+$/, '')
    .replaceAll('_', ' ');
  if (/^-?\d+(?:[.,]\d+)?(?: ?шт)?$/.test(text)) return parseFloat(text.replace(',', '.')) > 0;
  if (yes.test(text)) return true;
  return no.test(text) ? false : null;
}
