import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { floatingShadow } from '@/constants/theme';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { tw } from '@/presentation/theme/lib/tailwind';
import { clearTicks } from '../lib/tick-actions';
import { useComparison } from '../store/useComparison';

/** For a screen's `floating`. Nothing until a venue is ticked. */
export function CompareTray(): ReactElement | null {
  const { t } = useTranslation('compare');
  const ticked = useComparison((comparison) => comparison.ticked);
  if (ticked.length === 0) return null;
  return (
    <View
      role="group"
      aria-label={t('tray.label')}
      style={[
        tw`w-full max-w-120 flex-row items-center gap-2 self-center rounded-full border border-line bg-canvas p-1.5`,
        { boxShadow: floatingShadow },
      ]}
    >
      <View
        accessible
        role="img"
        aria-label={ticked.map(({ name }) => name).join('; ')}
        style={tw`flex-row pr-2.5`}
      >
        {ticked.map(({ id, logoUrl }) => (
          <ServerPicture
            key={id}
            path={logoUrl}
            size={44}
            round
            style={tw`-mr-2.5 border-2 border-canvas`}
          />
        ))}
      </View>
      {ticked.length > 1 ? (
        <Button
          label={t('compare')}
          size="small"
          onPress={() => router.navigate(routes.compare)}
          style={tw`flex-1`}
        />
      ) : (
        <AppText variant="detail" tone="muted" style={tw`flex-1`}>
          {t('tray.oneMore')}
        </AppText>
      )}
      <RoundButton icon="close" label={t('tray.clear')} onPress={clearTicks} />
    </View>
  );
}
