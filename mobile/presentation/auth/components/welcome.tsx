import { SIGNUP_BONUS } from '@yuzhny-stol/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Tag } from '@/presentation/theme/components/tag';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { LanguageSwitch } from './language-switch';

const mark: number = require('@/assets/images/splash-icon.png');

export function Welcome(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const format = useFormat();
  return (
    <View style={tw`gap-3 pb-2 pt-8`}>
      <View style={tw`mb-1 flex-row items-start justify-between`}>
        <Image source={mark} accessibilityLabel="" style={tw`h-16 w-16`} />
        <LanguageSwitch />
      </View>
      <View style={tw`gap-1`}>
        <AppText variant="title">{t('common:appName')}</AppText>
        <AppText tone="muted">{t('tagline')}</AppText>
      </View>
      <Tag
        tone="success"
        icon="gift-outline"
        label={t('bonus', { points: format.points(SIGNUP_BONUS) })}
      />
    </View>
  );
}
