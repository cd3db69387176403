import type { MenuColumnField } from '@yuzhny-stol/contract';
import type { Unit } from '../entries/entry';
import { isPriceByWeight, otherCurrencyIn } from '../entries/read-price';
import { isSize, sizeIn, withOneUnit } from '../entries/sizes';

/** The column of dishes' ids in an exported menu. */
export const ID_HEADING = 'Код в «Южном столе»';

/** Of two columns that could hold one field, the one that fits better is taken. */
export const FIT = { loose: 1, qualified: 2, exact: 3, chosen: 4 } as const;

export interface Heading {
  field: MenuColumnField;
  fit: number;
  /** Of the bare numbers below it. */
  unit?: Unit;
  /** The size whose price or weight the column holds. */
  size?: string;
  /** Where it is not the rouble. */
  currency?: string;
}

/** Matches at the start of a word. A `$` inside an alternative is the word's end. */
function words(alternatives: string): RegExp {
  return new RegExp(`(?:^| )(?:${alternatives.replaceAll('$', '(?= |$)')})`);
}

/** The whole heading, but for words that add nothing. */
function only(alternatives: string): RegExp {
  const filler =
    'блюда?|товара?|позиции|продукта|меню|на русском|рус?|ru|item|dish|product|food|menu|of|the';
  return new RegExp(`^(?:(?:${filler}) )*(?:${alternatives})(?: (?:${filler}))*$`);
}

const foreignLanguage = words(
  'en$|eng|англ|kz$|kk$|каз$|uz$|ua$|uk$|de$|fr$|es$|zh$|tr$|ar$|латин',
);

/** The first that matches decides. The name comes late, since «название категории» is no dish's. */
const rules: [RegExp, MenuColumnField, fit: number][] = [
  [/^код в южном столе$/, 'id', FIT.exact],
  [words('u?id$|ид$|код$|code$|идентиф|url$|ссылк|link|seo$|meta$|slug'), 'ignored', 0],
  [words('фото|photo|картин|изображ|image|img$|picture|валюта|currency'), 'ignored', 0],
  [words('начисл|earn|cashback|к[еэ]шб[еэ]к'), 'ignored', 0],
  // Alone, this is what a dish earns, and as its price would give it away.
  [only('бонусы?'), 'ignored', 0],
  [words('балл|бонус|points?$'), 'pointsPrice', FIT.exact],
  // Prices that no customer pays.
  [words('стар|old$|прежн|прошл|без скидки|до скидки|зачеркн|compare at|оптов'), 'ignored', 0],
  [
    words('закуп|себест|purchase|cost price|food cost|общая стоим|итого|total|тип цен'),
    'ignored',
    0,
  ],
  [words('цен[аы]$|стоимость|prices?$'), 'price', FIT.exact],
  [only('руб(?:лей|ли)?|р|₽|rub|cost|rate|прайс'), 'price', FIT.qualified],
  [only('сумма(?: руб)?'), 'price', FIT.loose],
  [words('сортир|sort|порядок|время|time$|срок|упаковк|модификатор|modifi'), 'ignored', 0],
  [words('ккал|калор|kcal|calor|белк|жир|углевод|ценность'), 'ignored', 0],
  [only('ед(?:иниц[аы])?(?: изм[а-я]*)?|units?(?: of measure)?'), 'unit', FIT.exact],
  [words('стоп$|на стопе|нет в наличии|недоступ|скрыт'), 'soldOut', FIT.exact],
  [words('sold ?out|out of stock|unavailable|hidden'), 'soldOut', FIT.exact],
  [words('наличи|доступ|в продаже|availab|in stock'), 'available', FIT.exact],
  [only('актив[а-я]*|статус|остат(?:ок|ки)|опубликован[оа]?'), 'available', FIT.loose],
  [only('(?:is )?active|enabled|status|stock'), 'available', FIT.loose],
  [words('под ?(?:категор|раздел|групп)|дочерн'), 'subcategory', FIT.exact],
  [words('sub ?(?:categ|section|group)|child cat'), 'subcategory', FIT.exact],
  [only('(?:на[а-я]+ние )?(?:категори[яи]|раздела?|групп[аы])(?: блюд)?'), 'category', FIT.exact],
  [only('(?:cat|categor(?:y|ies)|section|group)(?: name| title)?'), 'category', FIT.exact],
  [words('родител|parent cat|main cat'), 'category', FIT.exact],
  [words('категор|раздел|групп|рубрик|cat$|categ|section'), 'category', FIT.qualified],
  [/^menu items?$/, 'name', FIT.exact],
  [only('меню|menu|(?:тип|вид)(?: блюда)?|type|course'), 'category', FIT.loose],
  [only('наз[а-я]*ние|наим[а-я]*|name|title|блюд[оа]|dish(?:es)?|номенклатура'), 'name', FIT.exact],
  [/^(?:название|наименование|блюдо) /, 'name', FIT.qualified],
  [only('описание|desc|descr|description'), 'description', FIT.exact],
  [words('описан|desc|состав$|ингр[еи]диент|ingredient|composition'), 'description', FIT.qualified],
  [only('text|текст|details|подробно'), 'description', FIT.loose],
  [words('вес$|масса|выход|об[ъь]ем|грамм|порци[яи]$|нетто'), 'weight', FIT.exact],
  [words('weight|volume|portion|serving$'), 'weight', FIT.exact],
  [only('гр?|кг|мл|л|g|gr|grams?|kg|ml'), 'weight', FIT.exact],
  [words('размер|диаметр|size$|diameter|кусоч|штук$|pieces|pcs$'), 'size', FIT.exact],
  [only('вариант|variant|variation|editions|(?:кол во|количество) шт'), 'size', FIT.qualified],
  [words('наз[а-я]*ние$|наимен|name$|title$'), 'name', FIT.qualified],
  [only('товары?|позици[яи]|продукт|продукция|изделие|напиток|имя|заголовок'), 'name', FIT.loose],
  [only('items?|product|food'), 'name', FIT.loose],
];

const units: [RegExp, Unit][] = [
  [words('кг$|kg$|килограмм'), 'кг'],
  [words('гр?$|gr?$|грамм|gram'), 'г'],
  [words('мл$|ml$|миллилитр'), 'мл'],
  [words('л$|l$|литр|lit[er]'), 'л'],
  [words('см$|cm$|диаметр|diameter'), 'см'],
  [words('шт|pcs$|pieces|кусоч'), 'шт'],
];

const LOOK_ALIKES = { latin: 'aceopxykmhtb', cyrillic: 'асеорхукмнтв' };

/** Lower-case words with single spaces. A Latin letter inside a Russian word becomes its twin. */
function toWords(heading: string): string {
  const parted = heading
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replaceAll('ё', 'е');
  const mend = (word: string): string =>
    word.replace(
      /[a-z]/g,
      (letter) => LOOK_ALIKES.cyrillic[LOOK_ALIKES.latin.indexOf(letter)] ?? letter,
    );
  return (parted.match(/[\p{L}\d₽]+/gu) ?? [])
    .map((word) => (/[а-я]/.test(word) ? mend(word) : word))
    .join(' ');
}

/** The unit that a heading names. «Вес, г/мл» names two, and so leaves it open. */
export function unitIn(heading: string): Unit | undefined {
  const text = toWords(heading);
  const named = units.filter(([pattern]) => pattern.test(text)).map(([, unit]) => unit);
  if (named.length === 1) return named[0];
  return /^(?:об[ъь]ем|volume)/.test(text) && !/вес/.test(text) ? 'volume' : undefined;
}

const LONGEST_HEADING = 60;
const UNKNOWN: Heading = { field: 'ignored', fit: 0 };

/** «Количество» is a size only beside a column of units. Otherwise it may be the stock, or an order. */
export const isQuantity = (heading: string): boolean =>
  /^(?:кол во|количество|quantity)$/.test(toWords(heading));

export function readHeading(heading: string): Heading {
  if (heading === '' || heading.length > LONGEST_HEADING) return UNKNOWN;
  // «30 см» above a column of numbers says whose prices they are.
  const withoutRoubles = heading.replace(/[\s,(]*(?:руб[а-я]*|₽|rub)\.?\)?$/i, '');
  if (isSize(withoutRoubles) && !isPriceByWeight(heading))
    return { field: 'price', fit: FIT.loose, size: withoutRoubles };

  const text = toWords(heading);
  const [, field, fit] = rules.find(([pattern]) => pattern.test(text)) ?? [];
  if (!field || !fit) return UNKNOWN;
  if (field === 'price') {
    if (/по запросу|уточн|договорн|указан|действ/.test(text)) return UNKNOWN;
    return { field, fit, size: sizeIn(withOneUnit(heading)), currency: otherCurrencyIn(heading) };
  }
  if (field === 'weight' || field === 'size') {
    const size = sizeIn(heading);
    return { field, fit, size, unit: unitIn(size ? heading.replace(size, '') : heading) };
  }
  return { field, fit: foreignLanguage.test(text) ? FIT.loose : fit };
}
