import { catalogueSorts, type CatalogueSort } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/presentation/shared/components/choice-sheet';
import { Button } from '@/presentation/theme/components/button';
import { tw } from '@/presentation/theme/lib/tailwind';

interface SortPickerProps {
  value: CatalogueSort;
  onChange: (sort: CatalogueSort) => void;
}

export function SortPicker({ value, onChange }: SortPickerProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const [open, setOpen] = useState(false);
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
      <ChoiceSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('sort.title')}
        choices={catalogueSorts.map((id) => ({ id, name: t(`sort.${id}`) }))}
        selectedId={value}
        onPick={onChange}
      />
    </>
  );
}
