import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryList } from '@/presentation/orders/components/history-list';
import { VenueFilter } from '@/presentation/orders/components/venue-filter';
import { Screen } from '@/presentation/theme/layout/screen';

export default function OrdersRoute(): ReactElement {
  const { t } = useTranslation();
  const [venueId, setVenueId] = useState<string | null>(null);
  return (
    <Screen
      title={t('tabs.orders')}
      scroll={false}
      toolbar={<VenueFilter value={venueId} onChange={setVenueId} />}
    >
      {/* The key starts each venue's list from its top. */}
      <HistoryList key={venueId} venueId={venueId ?? undefined} />
    </Screen>
  );
}
