import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuickEdit, StockChange } from '@/core/menu-editor/quick-edit';
import { Toggle } from '@/presentation/theme/components/toggle';
import { useQuickChoice } from '@/presentation/theme/hooks/useQuickChoice';

interface StockSwitchProps extends StockChange {
  venueId: string;
  onQuickEdit: (edit: QuickEdit) => void;
}

export function StockSwitch({ onQuickEdit, ...item }: StockSwitchProps): ReactElement {
  const { t } = useTranslation('menuEditor');
  const [checked, choose] = useQuickChoice(item.available, (available) =>
    onQuickEdit({ ...item, available }),
  );
  return (
    <Toggle
      hideLabel
      label={t('inStock', { name: item.name })}
      checked={checked}
      onChange={choose}
    />
  );
}
