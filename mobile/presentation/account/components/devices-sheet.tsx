import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { signOutOtherDevices } from '@/core/auth/services/me.service';
import { AddPasskeyRow } from '@/presentation/passkeys/components/add-passkey-row';
import { PasskeyRows } from '@/presentation/passkeys/components/passkey-rows';
import type { SheetControls } from '@/presentation/shared/hooks/useSheetFor';
import { showError } from '@/presentation/shared/lib/errors';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { confirm } from '@/presentation/theme/components/confirm-dialog';
import { Divider } from '@/presentation/theme/components/divider';
import { Sheet } from '@/presentation/theme/components/sheet';
import { showToast } from '@/presentation/theme/components/toast';
import { tw } from '@/presentation/theme/lib/tailwind';

export function DevicesSheet(controls: SheetControls): ReactElement {
  const { t } = useTranslation('account');
  const signOutOthers = useMutation({
    mutationFn: signOutOtherDevices,
    onSuccess: (count) =>
      showToast(count > 0 ? t('devices.ended', { count }) : t('devices.noOthers'), {
        tone: 'success',
      }),
    onError: showError,
  });

  async function askToSignOutOthers(): Promise<void> {
    const agreed = await confirm({
      title: t('devices.question'),
      message: t('devices.effect'),
      confirmLabel: t('signOut.confirm'),
    });
    if (agreed) signOutOthers.mutate();
  }

  return (
    <Sheet {...controls} title={t('devices.title')}>
      <View style={tw`gap-1`}>
        <AppText weight="medium">{t('passkey.title')}</AppText>
        <PasskeyRows />
        <AddPasskeyRow />
      </View>
      <Divider />
      <AppText variant="detail" tone="muted">
        {t('devices.lostPhone')}
      </AppText>
      <Button
        label={t('devices.signOutOthers')}
        variant="secondary"
        loading={signOutOthers.isPending}
        onPress={askToSignOutOthers}
      />
    </Sheet>
  );
}
