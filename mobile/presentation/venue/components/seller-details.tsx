import type { Seller } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { tw } from '@/presentation/theme/lib/tailwind';

const SOLE_TRADER_DIGITS = 15;

export function SellerDetails({ seller }: { seller: Seller }): ReactElement {
  const { t } = useTranslation('venue', { keyPrefix: 'seller' });
  const { legalName, address, ogrn, inn } = seller;
  return (
    <View role="group" aria-label={t('title')} style={tw`gap-0.5 px-1 pb-2`}>
      <AppText variant="detail" weight="medium">
        {t('title')}
      </AppText>
      <AppText variant="small" selectable>
        {[
          legalName,
          address,
          t(ogrn.length === SOLE_TRADER_DIGITS ? 'ogrnip' : 'ogrn', { ogrn }),
          t('inn', { inn }),
        ].join('\n')}
      </AppText>
    </View>
  );
}
