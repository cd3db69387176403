import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function OrdersRoute(): ReactElement {
  return <Screen title="Заказы" />;
}
