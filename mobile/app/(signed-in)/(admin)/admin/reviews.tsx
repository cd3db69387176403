import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function ModerationRoute(): ReactElement {
  return <Screen title="Отзывы" back />;
}
