import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function ReviewRoute(): ReactElement {
  return <Screen title="Отзыв" back />;
}
