import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function DishEditorRoute(): ReactElement {
  return <Screen title="Блюдо" back />;
}
