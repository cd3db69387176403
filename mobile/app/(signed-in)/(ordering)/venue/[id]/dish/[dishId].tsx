import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function DishRoute(): ReactElement {
  return <Screen title="Блюдо" back />;
}
