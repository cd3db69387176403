import { SECOND, type IncomingOrder } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pollIncoming } from '@/core/incoming/incoming-cache';
import { isOrder, toPlaces } from '@/core/incoming/places';
import { isUnanswered } from '@/core/incoming/triage';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { QueryState } from '@/presentation/shared/components/query-state';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { AdminLinks, OperatorLinks } from '@/presentation/staff/components/work-links';
import { useOperatedVenue } from '@/presentation/staff/hooks/useOperatedVenue';
import { AppText } from '@/presentation/theme/components/app-text';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { Notice } from '@/presentation/theme/components/notice';
import { Screen } from '@/presentation/theme/layout/screen';
import { ScreenHeader } from '@/presentation/theme/layout/screen-header';
import { tw } from '@/presentation/theme/lib/tailwind';
import { PauseChip } from '@/presentation/venue-hours/components/pause-chip';
import { useDeliverOnLeaving } from '../hooks/useDeliverOnLeaving';
import { useIncoming } from '../hooks/useIncoming';
import { useOpenRows } from '../hooks/useOpenRows';
import { useStillPlaces } from '../hooks/useStillPlaces';
import { IncomingCard } from './incoming-card';
import { IncomingFooter } from './incoming-footer';
import { LateSheet } from './late-sheet';
import { RejectSheet } from './reject-sheet';

/**
 * Nothing comes or goes above the orders, since that would move them: all news is in the footer.
 * The title scrolls away, to leave them room in large text.
 */
export function IncomingScreen(): ReactElement {
  const { t } = useTranslation('incoming');
  const query = useIncoming();
  const orders = query.data?.items ?? [];
  const still = useStillPlaces(toPlaces(orders, useNow(10 * SECOND)));
  const { venues } = useOperatedVenue();
  const [openIds, toggle] = useOpenRows();
  const rejection = useSheetFor<IncomingOrder>();
  const delay = useSheetFor<IncomingOrder>();
  useDeliverOnLeaving();

  // The sheet leaves with its order: rejected here, cancelled, out of time, or taken by a colleague.
  const rejectable = orders.some(
    (order) => order.id === rejection.subject?.id && isUnanswered(order),
  );

  return (
    <Screen
      scroll={false}
      footer={<IncomingFooter arrivals={still.arrivals} withdrawn={query.data?.withdrawn ?? []} />}
    >
      <View style={tw`flex-1`} onTouchStart={still.hold} onPointerDown={still.hold}>
        <List
          data={still.places}
          separator="none"
          onRefresh={pollIncoming}
          keyExtractor={({ id }) => id}
          getItemType={(place) => (isOrder(place) ? 'order' : 'heading')}
          renderItem={({ item }) => (
            <View style={tw`pb-2`}>
              {isOrder(item) ? (
                <IncomingCard
                  key={item.id}
                  order={item}
                  venue={venues.find(({ id }) => id === item.venueId)}
                  open={openIds.includes(item.id)}
                  onToggle={toggle}
                  held={still.held}
                  ended={still.endedIds.includes(item.id)}
                  fresh={still.freshIds.includes(item.id)}
                  onReject={rejection.show}
                  onLate={delay.show}
                />
              ) : (
                <AppText
                  role="heading"
                  aria-level={2}
                  variant="detail"
                  weight="semibold"
                  style={tw`pt-1`}
                >
                  {t(`group.${item.id}`)} · {item.count}
                </AppText>
              )}
            </View>
          )}
          ListHeaderComponentStyle={tw`pb-2`}
          ListHeaderComponent={
            <>
              <View style={tw`-mx-4`}>
                <ScreenHeader title={t('title')} />
              </View>
              <OperatorLinks>
                <PauseChip />
              </OperatorLinks>
            </>
          }
          ListEmptyComponent={
            <QueryState query={query}>
              {() => (
                <EmptyState
                  icon="notifications-outline"
                  title={t('none')}
                  message={t('noneHint')}
                />
              )}
            </QueryState>
          }
          ListFooterComponent={
            <>
              {query.data?.nextCursor && <Notice message={t('notAll')} />}
              <AdminLinks />
            </>
          }
        />
      </View>
      {rejection.subject && (
        <RejectSheet
          key={rejection.subject.id}
          order={rejection.subject}
          open={rejection.controls.open && rejectable}
          onClose={rejection.controls.onClose}
        />
      )}
      {delay.subject && <LateSheet key={delay.opening} order={delay.subject} {...delay.controls} />}
    </Screen>
  );
}
