import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWayToCatalogue } from '@/presentation/shared/hooks/useWayToCatalogue';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Screen } from '@/presentation/theme/layout/screen';
import { useCartUndo } from '../store/useCartUndo';
import { RemovedLineRow } from './removed-line-row';

export function EmptyCart({ title, notice }: { title: string; notice?: ReactNode }): ReactElement {
  const { t } = useTranslation('cart');
  const toCatalogue = useWayToCatalogue();
  const { removed } = useCartUndo();
  return (
    <Screen title={title} back>
      {notice}
      {removed && <RemovedLineRow removed={removed} />}
      <EmptyState
        icon="bag-handle-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={toCatalogue}
      />
    </Screen>
  );
}
