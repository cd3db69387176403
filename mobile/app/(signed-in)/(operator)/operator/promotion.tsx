import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function PromotionEditorRoute(): ReactElement {
  return <Screen title="Акция" back />;
}
