import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuickEdit, StockChange } from '@/core/menu-editor/quick-edit';
import { Toggle } from '@/presentation/theme/components/toggle';

interface StockSwitchProps extends StockChange {
  venueId: string;
  onQuickEdit: (edit: QuickEdit) => void;
}

export function StockSwitch({ onQuickEdit, ...item }: StockSwitchProps): ReactElement {
  const { t } = useTranslation('menuEditor');
  return (
    <Toggle
      hideLabel
      label={t('inStock', { name: item.name })}
      checked={item.available}
      onChange={(available) => onQuickEdit({ ...item, available })}
    />
  );
}
