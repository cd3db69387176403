import { visibleLine, visibleText } from '@yuzhny-stol/contract';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { convert } from 'html-to-text';
import { categoryName } from '../entries/category-name';
import type { Entry, Measure } from '../entries/entry';
import { damagedFile, unknownFormat } from '../not-a-menu';
import { readHeading, unitIn } from '../tables/headings';

/** Its text is under `#text`, and each attribute under `@` and its name. */
type Element = Record<string, unknown>;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  parseTagValue: false,
  alwaysCreateTextNode: true,
  htmlEntities: true,
  // Kept as it was written, since it may hold bare markup, whose order would be lost.
  stopNodes: ['*.description'],
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

const children = (parent: Element | undefined, name: string): Element[] =>
  (parent?.[name] as Element[] | undefined) ?? [];
const ownText = (element: Element): string => String(element['#text'] ?? '');
const attribute = (element: Element, name: string): string =>
  String(element[`@${name}`] ?? '').trim();
const childText = (parent: Element, name: string): string | undefined =>
  children(parent, name).map(ownText).map(visibleText)[0];

/** Markup may come in CDATA, bare or escaped. This leaves it bare. */
function unwrapDescription(written: string): string {
  if (written.includes('<')) return written.replace(/<!\[CDATA\[|\]\]>/g, '');
  return written.includes('&')
    ? convert(written, { wordwrap: false, preserveNewlines: true })
    : written;
}

/** Each category's name by its id. A root that holds all the others, such as «Меню», is left out. */
function categoryNames(categories: Element[]): Map<string, string | null> {
  const byId = new Map(categories.map((category) => [attribute(category, 'id'), category]));
  const parentOf = (category: Element): Element | undefined =>
    byId.get(attribute(category, 'parentId'));
  const roots = categories.filter((category) => !parentOf(category));
  const nameOf = (category: Element): string | null => {
    const parent = parentOf(category);
    const named = parent && !(roots.length === 1 && parent === roots[0]);
    return categoryName(named ? visibleLine(ownText(parent)) : '', visibleLine(ownText(category)));
  };
  return new Map([...byId].map(([id, category]) => [id, nameOf(category)]));
}

function measuresOf(offer: Element): Measure[] {
  const fromParams = children(offer, 'param').flatMap((param): Measure[] => {
    const { field, unit } = readHeading(attribute(param, 'name'));
    if (field !== 'weight' && field !== 'size') return [];
    return [
      { field, text: visibleText(ownText(param)), unit: unitIn(attribute(param, 'unit')) ?? unit },
    ];
  });
  // The format says kilograms, but feeds hold grams there too, so the unit is left open.
  return [...fromParams, { field: 'weight', text: childText(offer, 'weight') ?? '' }];
}

function toEntry(offer: Element, row: number, categories: Map<string, string | null>): Entry {
  const nameInParts = ['typePrefix', 'model'].map((part) => childText(offer, part) ?? '').join(' ');
  const description = childText(offer, 'description');
  return {
    sheet: null,
    row,
    category: categories.get(childText(offer, 'categoryId') ?? '') ?? null,
    name: visibleLine(childText(offer, 'name') ?? nameInParts),
    description: description
      ? unwrapDescription(description)
      : (childText(offer, 'shortDescription') ?? description),
    price: childText(offer, 'price') ?? '',
    currency: childText(offer, 'currencyId')?.replace(/^RU[RB]$/i, ''),
    measures: measuresOf(offer),
    available: attribute(offer, 'available') || childText(offer, 'available'),
  };
}

/** No address in the feed is fetched: neither a picture nor an entity nor its DTD. */
export function readYml(text: string): Entry[] {
  if (!text.includes('<yml_catalog')) throw unknownFormat();
  const xml = text.trim();
  // The parser would take a cut-off file without a word.
  const verdict = XMLValidator.validate(xml);
  if (verdict !== true) throw damagedFile(`its XML is not well-formed (line ${verdict.err.line})`);
  let document: Element;
  try {
    document = parser.parse(xml);
  } catch {
    throw damagedFile('its XML declares entities that cannot be read');
  }
  const [catalog] = children(document, 'yml_catalog');
  const shop = children(catalog, 'shop')[0] ?? catalog;
  const listed = (list: string, item: string): Element[] =>
    children(shop, list).flatMap((element) => children(element, item));
  const categories = categoryNames(listed('categories', 'category'));
  return listed('offers', 'offer').map((offer, index) => toEntry(offer, index + 1, categories));
}
