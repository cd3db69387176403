import { catalogueSorts, type CatalogueSort } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/presentation/theme/components/button';
import { OptionSheet } from '@/presentation/theme/components/option-sheet';
import { tw } from '@/presentation/theme/lib/tailwind';

const OPEN_FIRST = 'openFirst';
const choices = [OPEN_FIRST, ...catalogueSorts] as const;

interface SortPickerProps {
  value: CatalogueSort | null;
  onChange: (sort: CatalogueSort | null) => void;
}

export function SortPicker({ value: sort, onChange }: SortPickerProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const [open, setOpen] = useState(false);
  const value = sort ?? OPEN_FIRST;
  return (
    <>
      <Button
        label={t(`sort.${value}`)}
        aria-label={t('sort.current', { sort: t(`sort.${value}`) })}
        icon="swap-vertical"
        variant="text"
        size="small"
        onPress={() => setOpen(true)}
        style={tw`shrink px-0`}
      />
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('sort.title')}
        options={choices.map((id) => ({ value: id, label: t(`sort.${id}`) }))}
        value={value}
        onChange={(choice) => onChange(choice === OPEN_FIRST ? null : choice)}
      />
    </>
  );
}
