/** A number as a narrow column or an Asian keyboard leaves it: `4.5E+02` and `４５０` are `450`. */
export function plainDigits(cell: string): string {
  const text = cell.replace(/[０-９．，]/g, (wide) => wide.normalize('NFKC'));
  return /^\d(?:[.,]\d+)?e[+-]?\d+$/i.test(text) ? String(Number(text.replace(',', '.'))) : text;
}
