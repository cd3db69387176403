import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function VenueListRoute(): ReactElement {
  return <Screen title="Заведения" back />;
}
