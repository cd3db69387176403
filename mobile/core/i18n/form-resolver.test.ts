import { nameField, phoneField, priceField, text, typedNumber } from '@yuzhny-stol/contract';
import { z } from 'zod';
import { formResolver, wordFieldProblem } from './form-resolver';
import { setLanguage } from './i18n';

const resolver = formResolver(
  z.object({
    name: nameField,
    phone: phoneField,
    price: typedNumber(priceField),
    review: text(10, 21),
  }),
);
const typed = {
  name: ' Аня ',
  phone: '8 (900) 000-00-01',
  price: '1 250 ₽',
  review: 'Очень вкусно',
};

async function resolve(changes: Partial<typeof typed> = {}) {
  const options = { fields: {}, shouldUseNativeValidation: false };
  return resolver({ ...typed, ...changes }, undefined, options);
}

afterEach(() => setLanguage('ru'));

test('what people type comes out parsed', async () => {
  expect(await resolve()).toEqual({
    errors: {},
    values: { name: 'Аня', phone: '+79000000001', price: 1250, review: 'Очень вкусно' },
  });
});

test.each([
  ['name', '  ', 'Заполните это поле'],
  ['phone', '900', 'Введите номер: +7 и 10 цифр'],
  ['price', '199,50', 'Укажите сумму в целых рублях, без копеек'],
  ['price', '100001', 'Не больше 100\u00a0000'],
  ['review', 'Мало', 'Не меньше 10 символов'],
  ['review', 'я'.repeat(22), 'Не больше 21 символа'],
] as const)('%s "%s" is refused with its cause', async (field, value, message) => {
  const { errors } = await resolve({ [field]: value });
  expect(errors).toEqual({ [field]: expect.objectContaining({ message }) });
});

test('a resolver made earlier follows a change of language', async () => {
  setLanguage('en');
  expect((await resolve({ name: '' })).errors.name?.message).toBe('Fill in this field');
  expect(wordFieldProblem({ rule: 'too_long', limit: 120 })).toBe('At most 120 characters');
});
