import { spellPhone } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useCities } from '@/presentation/cities/hooks/useCities';
import { AddPasskeyRow } from '@/presentation/passkeys/components/add-passkey-row';
import { Card } from '@/presentation/theme/components/card';
import { ListRow } from '@/presentation/theme/components/list-row';
import { LanguageSheet } from './language-sheet';
import { NameSheet } from './name-sheet';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('account');
  const { name, phone, cityId } = useMe();
  const city = useCities().data?.find(({ id }) => id === cityId);
  const [sheet, setSheet] = useState<'name' | 'language' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Card rows>
      <ListRow
        icon="person-outline"
        label={name}
        hint={spellPhone(phone)}
        onPress={() => setSheet('name')}
      />
      <ListRow
        icon="location-outline"
        label={t('city')}
        value={city?.name}
        onPress={() => router.push(routes.city)}
      />
      <ListRow
        icon="language-outline"
        label={t('language')}
        value={t('languageName')}
        onPress={() => setSheet('language')}
      />
      <AddPasskeyRow />
      <NameSheet open={sheet === 'name'} onClose={close} />
      <LanguageSheet open={sheet === 'language'} onClose={close} />
    </Card>
  );
}
