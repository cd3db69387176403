import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCities } from '@/presentation/cities/hooks/useCities';
import { ChoiceSheet } from '@/presentation/shared/components/choice-sheet';
import { VenueLogo } from '@/presentation/shared/components/venue-logo';
import { confirmDiscard } from '@/presentation/shared/hooks/useLeaveGuard';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon } from '@/presentation/theme/components/icon';
import { Tap } from '@/presentation/theme/components/tap';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useOperatedVenue } from '../hooks/useOperatedVenue';

/** For an editor's toolbar. An operator of one venue sees nothing. */
export function VenueSwitcher({ unsaved }: { unsaved?: boolean }): ReactElement | null {
  const { t } = useTranslation('menuEditor');
  const { venue, venues, choose } = useOperatedVenue();
  const { data: cities } = useCities();
  const [open, setOpen] = useState(false);
  if (!venue || venues.length < 2) return null;

  return (
    <>
      <Tap
        aria-label={t('switchVenue', { venue: venue.name })}
        onPress={async () => setOpen(!unsaved || (await confirmDiscard()))}
        style={tw`min-h-12 flex-row items-center gap-3 rounded-full border border-line pl-2 pr-4`}
      >
        <VenueLogo path={venue.logoUrl} size={32} />
        <AppText weight="medium" numberOfLines={1} style={tw`flex-1`}>
          {venue.name}
        </AppText>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Tap>
      <ChoiceSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('yourVenues')}
        choices={venues.map(({ id, name, cityId, logoUrl }) => ({
          id,
          name,
          logo: logoUrl,
          hint: cities?.find((city) => city.id === cityId)?.name,
        }))}
        selectedId={venue.id}
        onPick={choose}
      />
    </>
  );
}
