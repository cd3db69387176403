import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { floatingShadow } from '@/constants/theme';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { tw } from '@/presentation/theme/lib/tailwind';
import { VenueLogo } from './venue-logo';

interface SideBySideTrayProps {
  ticked: readonly { id: string; name: string; logoUrl: string | null }[];
  /** Said in place of the button while there is nothing to compare with. */
  oneMore: string;
  onOpen: () => void;
  onClear: () => void;
}

/** For a screen's `floating`: what is ticked, and the way to its table. Nothing until then. */
export function SideBySideTray({
  ticked,
  oneMore,
  onOpen,
  onClear,
}: SideBySideTrayProps): ReactElement | null {
  const { t } = useTranslation('compare');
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
        style={tw`flex-row gap-1 pl-2`}
      >
        {ticked.map(({ id, logoUrl }) => (
          <VenueLogo key={id} path={logoUrl} size={32} />
        ))}
      </View>
      {ticked.length > 1 ? (
        <Button label={t('compare')} size="small" onPress={onOpen} style={tw`flex-1`} />
      ) : (
        <AppText variant="detail" tone="muted" style={tw`flex-1`}>
          {oneMore}
        </AppText>
      )}
      <RoundButton icon="close" label={t('tray.clear')} onPress={onClear} />
    </View>
  );
}
