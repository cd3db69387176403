import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWayToCatalogue } from '@/presentation/shared/hooks/useWayToCatalogue';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Screen } from '@/presentation/theme/layout/screen';

export function EmptyCart({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('cart');
  const toCatalogue = useWayToCatalogue();
  return (
    <Screen title={title} back>
      <EmptyState
        icon="bag-handle-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={toCatalogue}
      />
    </Screen>
  );
}
