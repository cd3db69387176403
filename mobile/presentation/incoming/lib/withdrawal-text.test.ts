import type { OrderProgress } from '@yuzhny-stol/contract';
import { i18n } from '@/core/i18n/i18n';
import { wordWithdrawals } from './withdrawal-text';

const words = (...statuses: OrderProgress['status'][]): string =>
  wordWithdrawals(
    statuses.map((status, index) => ({ status, number: index + 1 }) as OrderProgress),
    i18n.getFixedT('ru', 'incoming'),
  ).replaceAll('\u00a0', ' ');

test('one withdrawn order gets a sentence, and many a short line for each cause', () => {
  expect(words('cancelled')).toBe('Клиент отменил заказ № 1');
  expect(words('rejected', 'rejected')).toBe('Отклонены без ответа: № 1, 2');
  expect(words('rejected', 'rejected', 'rejected', 'rejected', 'cancelled')).toBe(
    'Отменены: № 5\nОтклонены без ответа: № 1, 2, 3 и ещё 1',
  );
});
