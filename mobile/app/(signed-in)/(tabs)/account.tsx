import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function AccountRoute(): ReactElement {
  return <Screen title="Профиль" />;
}
