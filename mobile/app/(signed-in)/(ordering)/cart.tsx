import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function CartRoute(): ReactElement {
  return <Screen title="Корзина" back />;
}
