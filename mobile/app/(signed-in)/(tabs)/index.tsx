import type { ReactElement } from 'react';
import { Screen } from '@/presentation/theme/layout/screen';

export default function CatalogueRoute(): ReactElement {
  return <Screen title="Каталог" />;
}
