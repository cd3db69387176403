import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/app-text';
import { RoundButton } from '../components/round-button';
import { tw } from '../lib/tailwind';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Shows a back button. A function replaces what it does. */
  back?: boolean | (() => void);
  action?: ReactNode;
}

/** A screen opened by a link has no history, and leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({
  title,
  subtitle,
  back,
  action,
}: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  if (!title && !back && !action) return null;
  return (
    <View style={tw.style('flex-row items-center gap-3 px-4 pb-3', back ? 'pt-3' : 'pt-5')}>
      {back && (
        <RoundButton
          icon="arrow-back"
          label={t('back')}
          onPress={back === true ? goBack : () => back()}
        />
      )}
      <View style={tw`min-h-11 flex-1 justify-center`}>
        {title ? (
          <AppText variant={back ? 'heading' : 'title'} aria-level={1} numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="detail" tone="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action ? <View style={tw`flex-row items-center gap-2`}>{action}</View> : null}
    </View>
  );
}
