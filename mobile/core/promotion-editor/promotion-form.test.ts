import { fromMoscowClock, toFieldProblem, type PromotionListing } from '@yuzhny-stol/contract';
import {
  blankPromotion,
  promotionFormSchema,
  typedPromotion,
  type TypedPromotion,
} from './promotion-form';

const blank = blankPromotion(fromMoscowClock('2027-03-01T00:30'));
const filled = { ...blank, title: 'Весна', value: '10' };

function refusals(changes: Partial<TypedPromotion>) {
  const { error } = promotionFormSchema().safeParse({ ...filled, ...changes });
  return error?.issues.map(toFieldProblem).map(({ field, rule }) => `${field} ${rule}`);
}

test("a new promotion starts on Moscow's today, and «until 8 March» ends as the 9th begins", () => {
  expect(promotionFormSchema().parse({ ...filled, endsAt: '2027-03-08' })).toMatchObject({
    startsAt: '2027-02-28T21:00:00.000Z',
    endsAt: '2027-03-08T21:00:00.000Z',
  });
});

test('a stored time stays until its own day is changed', () => {
  const life = { startsAt: '2027-03-01T22:15:30.000Z', endsAt: '2027-03-08T15:30:00.000Z' };
  const stored = { ...promotionFormSchema().parse(filled), ...life } as PromotionListing;
  const typed = typedPromotion(stored);
  const schema = promotionFormSchema(stored);

  expect(typed).toMatchObject({ startsAt: '2027-03-02', endsAt: '2027-03-08' });
  expect(schema.parse(typed)).toEqual(stored);
  expect(schema.parse({ ...typed, endsAt: '2027-03-09' })).toMatchObject({
    startsAt: life.startsAt,
    endsAt: '2027-03-09T21:00:00.000Z',
  });
});

test("numbers are read as typed, and another type's fields are left out", () => {
  const typed = { ...filled, value: '15 %', minOrder: '1 250,00 ₽', giftDishId: 'left over' };
  const schema = promotionFormSchema();
  expect(schema.parse(typed)).toMatchObject({ value: 15, minOrder: 1250, giftDishId: null });
  expect(schema.parse({ ...typed, type: 'free_delivery', value: 'десять' }).value).toBeNull();
});

test.each<[Partial<TypedPromotion>, string[] | undefined]>([
  [{ title: ' ', value: '' }, ['title required', 'value required']],
  [{ value: '101', minOrder: '199,50' }, ['value too_big', 'minOrder kopecks']],
  [{ value: '7,5' }, ['value not_whole']],
  [{ type: 'gift_dish' }, ['giftDishId required']],
  [{ startsAt: '', endsAt: '0027-03-08' }, ['startsAt required', 'endsAt invalid']],
  [{ startsAt: '2027-03-09', endsAt: '2027-03-08' }, ['endsAt ends_before_start']],
  [{ startsAt: '2027-03-08', endsAt: '2027-03-08' }, undefined],
])('%j is refused as %j', (changes, expected) => {
  expect(refusals(changes)).toEqual(expected);
});
