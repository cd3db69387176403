import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function MenuEditorRoute(): ReactElement {
  return <Screen title="Меню" back />;
}
