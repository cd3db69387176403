import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function VenueEditorRoute(): ReactElement {
  return <Screen title="Заведение" back />;
}
