import { requireOperatorOf } from '../auth/caller';
import type { Database } from '../database/engine';
import type { Actor } from '../platform/actor';
import { toSpreadsheet, type SpreadsheetColumn } from '../platform/spreadsheet';
import { readStoredMenu, type StoredDish } from './stored-menu';
import { ID_HEADING } from './tables/headings';

const columns: SpreadsheetColumn<StoredDish>[] = [
  { heading: 'Категория', width: 22, value: (dish) => dish.category },
  { heading: 'Название', width: 36, value: (dish) => dish.name },
  { heading: 'Размер', width: 12, value: (dish) => dish.portion },
  { heading: 'Вес, г', width: 8, value: (dish) => dish.weightG },
  { heading: 'Цена, ₽', width: 10, value: (dish) => dish.price },
  { heading: 'Цена в баллах', width: 15, value: (dish) => dish.pointsPrice },
  { heading: 'В наличии', width: 11, value: (dish) => (dish.available ? 'да' : 'нет') },
  { heading: 'Описание', width: 60, value: (dish) => dish.description },
  // With it a dish can be renamed or moved in the file, and stay the same dish.
  { heading: ID_HEADING, width: 38, value: (dish) => dish.id },
];

export async function exportMenu(db: Database, actor: Actor, venueId: string): Promise<Buffer> {
  requireOperatorOf(actor, venueId);
  return toSpreadsheet('Меню', columns, (await readStoredMenu(db, venueId)).dishes);
}
