import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function PromotionsRoute(): ReactElement {
  return <Screen title="Акции" />;
}
