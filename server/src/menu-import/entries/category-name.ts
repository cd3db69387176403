import { limits, menuNameKey, visibleLine } from '@yuzhny-stol/contract';
import { plainText } from './plain-text';

/** A shop's export writes a path, «Меню > Пицца», or a list whose first item is the main one. */
function levelsOf(written: string): string[] {
  const levels = (plainText(written).split(';')[0] ?? '').split(/>+/).map(visibleLine);
  return levels.filter(
    (level, depth) =>
      level && !(depth < levels.length - 1 && /^(?:меню|menu|каталог)$/i.test(level)),
  );
}

/** A menu has one level, so two become «Роллы: Запечённые», unless the second says it all. */
export function categoryName(category: string, subcategory: string): string | null {
  const [child, parent] = [...levelsOf(category), ...levelsOf(subcategory)].reverse();
  if (!child || !parent) return child ?? null;
  const joined = `${parent}: ${child}`;
  const stem = menuNameKey(parent).slice(0, Math.max(3, parent.length - 2));
  return menuNameKey(child).includes(stem) || joined.length > limits.name ? child : joined;
}
