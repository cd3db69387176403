import { offerSorts, type OfferSort } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/presentation/theme/components/button';
import { OptionSheet } from '@/presentation/theme/components/option-sheet';
import { tw } from '@/presentation/theme/lib/tailwind';
import { setOfferSort } from '../lib/offer-actions';

interface OfferSortButtonProps {
  sort: OfferSort;
  /** False while there are no savings to sort by. */
  hasSavings: boolean;
}

export function OfferSortButton({ sort, hasSavings }: OfferSortButtonProps): ReactElement {
  const { t } = useTranslation('promotions');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label={t(`feed.sort.${sort}`)}
        aria-label={t('feed.sortBy', { sort: t(`feed.sort.${sort}`) })}
        icon="swap-vertical"
        variant="text"
        size="small"
        onPress={() => setOpen(true)}
        style={tw`-my-2 self-end px-0`}
      />
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('feed.sortTitle')}
        options={offerSorts
          .filter((id) => hasSavings || id !== 'saving')
          .map((id) => ({ value: id, label: t(`feed.sort.${id}`) }))}
        value={sort}
        onChange={setOfferSort}
      />
    </>
  );
}
