import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function CityListRoute(): ReactElement {
  return <Screen title="Города" back />;
}
