import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function PromotionsCompareRoute(): ReactElement {
  return <Screen title="Сравнение акций" back />;
}
