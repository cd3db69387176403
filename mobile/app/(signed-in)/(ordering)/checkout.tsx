import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function CheckoutRoute(): ReactElement {
  return <Screen title="Оформление" back />;
}
