import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sharedDishNames } from '@/core/compare/shared-dishes';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { AppText } from '@/presentation/theme/components/app-text';
import { Chip } from '@/presentation/theme/components/chip';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useMenus } from '../hooks/useMenus';

const IDEAS_SHOWN = 8;

interface DinnerIdeasProps {
  venues: readonly VenueColumn[];
  onPick: (name: string) => void;
}

/** Before the first dish: what this tab is for, and dishes that the venues have in common. */
export function DinnerIdeas({ venues, onPick }: DinnerIdeasProps): ReactElement {
  const { t } = useTranslation('compare');
  const names = sharedDishNames(useMenus(venues)).slice(0, IDEAS_SHOWN);
  return (
    <View style={tw`gap-4 px-1.5 pt-2`}>
      <View style={tw`gap-1`}>
        <AppText variant="subheading">{t('dinner.introTitle')}</AppText>
        <AppText variant="detail" tone="muted">
          {t('dinner.intro')}
        </AppText>
      </View>
      {names.length > 0 && (
        <View role="group" aria-label={t('dinner.ideas')} style={tw`gap-1`}>
          <AppText variant="small">{t('dinner.ideas')}</AppText>
          <View style={tw`flex-row flex-wrap gap-x-2`}>
            {names.map((name) => (
              <Chip key={name} label={name} onPress={() => onPick(name)} />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}
