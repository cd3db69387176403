import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { promotionFormSchema } from '@/core/promotion-editor/promotion-form';
import { OfferCard } from '@/presentation/promotions/components/offer-card';
import { QueryState } from '@/presentation/shared/components/query-state';
import { AppText } from '@/presentation/theme/components/app-text';
import { Notice } from '@/presentation/theme/components/notice';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { usePromotionPreview } from '../hooks/usePromotionPreview';
import { useWarningText } from '../hooks/useWarningText';
import type { FormPartProps } from './form-part';

interface DraftPreviewProps extends FormPartProps {
  /** False once the draft may be stored, as the server would then take it for its own rival. */
  warns: boolean;
}

/** The customer's card for what is typed so far, and the server's warning if it can never win. */
export function DraftPreview({ control, venue, stored, warns }: DraftPreviewProps): ReactElement {
  const { t } = useTranslation('promotionEditor');
  const format = useFormat();
  const wordWarning = useWarningText();
  const typed = useWatch({ control });
  const title = typed.title?.trim() || t('preview.untitled');
  const draft = promotionFormSchema(stored).safeParse({ ...typed, title }).data;
  const preview = usePromotionPreview(
    draft ? { venueId: venue.id, draft, replaces: stored?.id } : null,
  );

  return (
    <View role="group" aria-label={t('preview.title')} style={tw`gap-2 pt-2`}>
      <AppText variant="subheading">{t('preview.title')}</AppText>
      {draft ? (
        <QueryState query={preview} skeleton={<Skeleton height={180} />}>
          {({ promotion, offer, amount, warning }) => (
            <>
              {warns && warning && <Notice tone="warning" {...wordWarning(warning)} />}
              <OfferCard promotion={{ ...promotion, ...offer, venue }} />
              <AppText variant="small">
                {t('preview.amount', { amount: format.roubles(amount) })}
              </AppText>
            </>
          )}
        </QueryState>
      ) : (
        <Notice message={t('preview.incomplete')} />
      )}
    </View>
  );
}
