import type { LegalPage } from '@yuzhny-stol/contract';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { supportLink } from '@/core/legal/support-link';
import { Card } from '@/presentation/theme/components/card';
import type { IconName } from '@/presentation/theme/components/icon';
import { ListRow } from '@/presentation/theme/components/list-row';
import { showToast } from '@/presentation/theme/components/toast';
import { useLegalSummary } from '../hooks/useLegal';

const icons: Record<LegalPage, IconName> = {
  terms: 'document-text-outline',
  privacy: 'lock-closed-outline',
};

function SupportRow({ contact }: { contact: string }): ReactElement {
  const { t } = useTranslation('legal');
  const link = supportLink(contact);
  const open = (url: string): Promise<unknown> =>
    openURL(url).catch(() => showToast(t('noApp'), { detail: contact }));
  return (
    <ListRow
      icon="help-buoy-outline"
      label={t('support')}
      hint={contact}
      onPress={link ? () => open(link) : undefined}
    />
  );
}

/** Whichever of the terms, the privacy policy and the support contact the service has. */
export function LegalRows(): ReactElement | null {
  const { t } = useTranslation('legal');
  const { pages = [], support } = useLegalSummary() ?? {};
  if (pages.length === 0 && !support) return null;
  return (
    <Card rows>
      {pages.map((page) => (
        <ListRow
          key={page}
          icon={icons[page]}
          label={t(page)}
          onPress={() => router.push(routes.legal(page))}
        />
      ))}
      {support ? <SupportRow contact={support} /> : null}
    </Card>
  );
}
