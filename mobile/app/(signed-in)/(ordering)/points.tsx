import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function PointsRoute(): ReactElement {
  return <Screen title="Блюда за баллы" back />;
}
