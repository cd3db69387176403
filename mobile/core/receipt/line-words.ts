import type { ReceiptLine } from '@yuzhny-stol/contract';

/** «Пепперони, 30 см». A line never breaks between a number and its unit. */
export function dishTitle(name: string, portion: string | null): string {
  return portion ? `${name}, ${portion.replace(/(\d) /g, '$1\u00a0')}` : name;
}

export function lineTitle(line: Pick<ReceiptLine, 'nameSnapshot' | 'portion'>): string {
  return dishTitle(line.nameSnapshot, line.portion);
}

/** «Сырный борт, Халапеньо» */
export function listOptions({ options }: Pick<ReceiptLine, 'options'>): string {
  return options.map(({ name }) => name).join(', ');
}

/** All that tells two lines of one dish apart: «Пепперони, 30 см (Сырный борт, Халапеньо)». */
export function titleWithOptions(title: string, line: Pick<ReceiptLine, 'options'>): string {
  return line.options.length > 0 ? `${title} (${listOptions(line)})` : title;
}
