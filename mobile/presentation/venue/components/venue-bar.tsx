import type { VenuePage } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCallVenue } from '@/presentation/orders/hooks/useCallVenue';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { SearchField } from '@/presentation/theme/components/search-field';
import { goBack } from '@/presentation/theme/layout/screen-header';
import { tw } from '@/presentation/theme/lib/tailwind';

interface VenueBarProps {
  venue: VenuePage;
  search: string;
  onSearch: (search: string) => void;
}

/** Takes the title's place, which leaves a small phone more room for the menu. */
export function VenueBar({ venue, search, onSearch }: VenueBarProps): ReactElement {
  const { t } = useTranslation(['venue', 'common']);
  const call = useCallVenue();
  return (
    <View style={tw`flex-row items-center gap-2 pb-1 pt-2.5`}>
      <RoundButton icon="arrow-back" label={t('common:back')} onPress={goBack} />
      <SearchField label={t('search')} value={search} onChangeText={onSearch} style={tw`flex-1`} />
      <RoundButton icon="call-outline" label={t('call')} onPress={() => call(venue)} />
    </View>
  );
}
