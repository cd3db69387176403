import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function CompareRoute(): ReactElement {
  return <Screen title="Сравнение" back />;
}
