import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function WorkRoute(): ReactElement {
  return <Screen title="Работа" />;
}
