import { catalogueSorts, type CatalogueSort } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/presentation/theme/components/button';
import { OptionRow } from '@/presentation/theme/components/option-row';
import { Sheet } from '@/presentation/theme/components/sheet';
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
      <Sheet open={open} onClose={() => setOpen(false)} title={t('sort.title')}>
        <View role="radiogroup" aria-label={t('sort.title')}>
          {catalogueSorts.map((sort) => (
            <OptionRow
              key={sort}
              label={t(`sort.${sort}`)}
              selected={sort === value}
              onPress={() => {
                onChange(sort);
                setOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
