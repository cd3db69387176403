import type { OrderStatus } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/presentation/theme/components/tag';
import { statusLooks } from '../lib/status-looks';

export function StatusTag({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`status.${status}`)} {...statusLooks[status]} />;
}
