import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ModeratedReviews } from '@/presentation/admin/components/moderated-reviews';
import { ModeratedVenue, type NamedVenue } from '@/presentation/admin/components/moderated-venue';
import { Screen } from '@/presentation/theme/layout/screen';

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const [venue, setVenue] = useState<NamedVenue>();
  return (
    <Screen
      title={t('reviews.title')}
      back
      scroll={false}
      toolbar={<ModeratedVenue venue={venue} onChange={setVenue} />}
    >
      <ModeratedReviews key={venue?.id} venueId={venue?.id} />
    </Screen>
  );
}
