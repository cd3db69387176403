import type { VenueListing } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countFilters, cuisinesToOffer, type VenueFilters } from '@/core/catalogue/filter-choices';
import { Button } from '@/presentation/theme/components/button';
import { Chip } from '@/presentation/theme/components/chip';
import { ChipRow } from '@/presentation/theme/components/chip-row';
import { Sheet } from '@/presentation/theme/components/sheet';
import { useQuickChoice } from '@/presentation/theme/hooks/useQuickChoice';
import { tw } from '@/presentation/theme/lib/tailwind';
import { CuisineChips } from './cuisine-chips';
import { FilterFields } from './filter-fields';

interface FilterBarProps {
  venues: readonly VenueListing[];
  value: VenueFilters;
  onChange: (filters: VenueFilters) => void;
}

/** The way into the sheet with all six filters, then the cuisines, which apply at a tap. */
export function FilterBar({ venues, value, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation(['catalogue', 'common']);
  const [filters, choose] = useQuickChoice(value, onChange);
  const [open, setOpen] = useState(false);
  const [draft, setDraft] = useState(filters);
  const cuisines = cuisinesToOffer(venues, filters);
  const count = countFilters(filters);

  function apply(chosen: VenueFilters): void {
    choose(chosen);
    setOpen(false);
  }

  return (
    <>
      <ChipRow label={t('filters.title')}>
        <Chip
          label={t('filters.title')}
          icon="options-outline"
          selected={count > 0}
          count={count > 0 ? count : undefined}
          onPress={() => {
            setDraft(filters);
            setOpen(true);
          }}
        />
        <CuisineChips cuisines={cuisines} filters={filters} onChange={choose} />
      </ChipRow>
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('filters.title')}
        footer={
          <>
            <Button
              label={t('common:reset')}
              variant="secondary"
              onPress={() => apply({})}
              style={tw`flex-1`}
            />
            <Button label={t('common:apply')} onPress={() => apply(draft)} style={tw`flex-1`} />
          </>
        }
      >
        <FilterFields cuisines={cuisines} filters={draft} onChange={setDraft} />
      </Sheet>
    </>
  );
}
