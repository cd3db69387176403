import { spellPhone } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useCities } from '@/presentation/cities/hooks/useCities';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { Card } from '@/presentation/theme/components/card';
import { ListRow } from '@/presentation/theme/components/list-row';
import { DevicesSheet } from './devices-sheet';
import { LanguageSheet } from './language-sheet';
import { NameSheet } from './name-sheet';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('account');
  const { name, phone, cityId } = useMe();
  const city = useCities().data?.find(({ id }) => id === cityId);
  const nameSheet = useSheetFor();
  const languageSheet = useSheetFor();
  const devicesSheet = useSheetFor();
  return (
    <Card rows>
      <ListRow
        icon="person-outline"
        label={name}
        hint={spellPhone(phone)}
        onPress={() => nameSheet.show()}
      />
      <ListRow
        icon="location-outline"
        label={t('city')}
        hint={city?.name}
        onPress={() => router.push(routes.city)}
      />
      <ListRow
        icon="language-outline"
        label={t('language')}
        hint={t('languageName')}
        onPress={() => languageSheet.show()}
      />
      <ListRow icon="key-outline" label={t('devices.title')} onPress={() => devicesSheet.show()} />
      <NameSheet key={nameSheet.opening} {...nameSheet.controls} />
      <LanguageSheet {...languageSheet.controls} />
      <DevicesSheet {...devicesSheet.controls} />
    </Card>
  );
}
