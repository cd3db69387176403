import { spellPhone, type AdministeredUser } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Tag } from '@/presentation/theme/components/tag';
import { tw } from '@/presentation/theme/lib/tailwind';

export function UserIdentity({ user }: { user: AdministeredUser }): ReactElement {
  const { t } = useTranslation('users');
  const { name, phone, role, blocked } = user;
  return (
    <View style={tw`shrink gap-2`}>
      <View>
        <AppText weight="medium">{name ?? t(phone ? 'notSignedIn' : 'deleted')}</AppText>
        {phone ? (
          <AppText variant="detail" tone="muted">
            {spellPhone(phone)}
          </AppText>
        ) : null}
      </View>
      {(blocked || role !== 'customer') && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {blocked && <Tag tone="danger" icon="ban-outline" label={t('blocked')} />}
          {role !== 'customer' && <Tag label={t(`role.${role}`)} />}
        </View>
      )}
    </View>
  );
}
