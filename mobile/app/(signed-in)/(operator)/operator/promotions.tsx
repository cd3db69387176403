import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function PromotionListRoute(): ReactElement {
  return <Screen title="Акции заведения" back />;
}
