import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function OrderRoute(): ReactElement {
  return <Screen title="Заказ" back />;
}
