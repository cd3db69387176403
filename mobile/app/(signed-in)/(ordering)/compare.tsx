import { limits } from '@yuzhny-stol/contract';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { queryClient } from '@/core/query/query-client';
import { useTextRoom } from '@/presentation/cart/hooks/useTextRoom';
import { AmountTable } from '@/presentation/compare/components/amount-table';
import { ColumnHeads } from '@/presentation/compare/components/column-heads';
import { ColumnSheet } from '@/presentation/compare/components/column-sheet';
import { DepartureNotice } from '@/presentation/compare/components/departure-notice';
import { DinnerTable } from '@/presentation/compare/components/dinner-table';
import { ModeTabs, type CompareMode } from '@/presentation/compare/components/mode-tabs';
import { OrderBar } from '@/presentation/compare/components/order-bar';
import { ReplacedDinnerRow } from '@/presentation/compare/components/replaced-dinner-row';
import { TermsTable } from '@/presentation/compare/components/terms-table';
import { useComparedVenues } from '@/presentation/compare/hooks/useComparedVenues';
import { useRoomToPin } from '@/presentation/compare/hooks/useRoomToPin';
import { useTableDinner } from '@/presentation/compare/hooks/useTableDinner';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { QueryState } from '@/presentation/shared/components/query-state';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { Button } from '@/presentation/theme/components/button';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { Screen } from '@/presentation/theme/layout/screen';

export default function CompareRoute(): ReactElement {
  const { t } = useTranslation('compare');
  const params = useLocalSearchParams<{ mode?: string }>();
  const [mode, setMode] = useState<CompareMode>(params.mode === 'dinner' ? 'dinner' : 'terms');
  const [search, setSearch] = useState('');
  const compared = useComparedVenues();
  const venues = compared.data ?? [];
  const dinner = useTableDinner(venues, mode === 'dinner');
  const online = useOnline();
  const pins = useRoomToPin(venues.length);
  const wide = useTextRoom() === 'wide';
  const scroller = useRef<ScrollView>(null);
  const sheet = useSheetFor<VenueColumn>();
  const add = { label: t('column.add'), onPress: () => sheet.show() };

  function switchTo(next: CompareMode): void {
    setMode(next);
    scroller.current?.scrollTo({ y: 0, animated: false });
    void compared.refetch();
  }

  const hasVenues = venues.length > 0;
  const canAdd = hasVenues && venues.length < limits.comparedVenues;
  const tabs = <ModeTabs mode={mode} onChange={switchTo} />;
  const heads = <ColumnHeads venues={venues} onEdit={sheet.show} />;
  // During a search the keyboard and the matches need the room.
  const searching = mode === 'dinner' && search !== '';
  const orderBar = hasVenues && dinner.dinners && online && !dinner.totals.error && !searching && (
    <OrderBar
      dinners={dinner.dinners}
      updating={dinner.totals.updating}
      abreast={pins.columns}
      onOrder={dinner.order}
    />
  );

  return (
    <Screen
      title={t('title')}
      back
      action={canAdd && wide && <RoundButton icon="add" {...add} />}
      toolbar={
        hasVenues &&
        pins.columns && (
          <>
            {pins.tabs && tabs}
            {!searching && heads}
          </>
        )
      }
      footer={pins.columns && orderBar}
      scrollRef={scroller}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <ReplacedDinnerRow />
      <DepartureNotice unlisted={compared.unlisted} />
      <QueryState query={compared}>
        {() =>
          hasVenues ? (
            <>
              {!pins.columns && heads}
              {canAdd && !wide && <Button icon="add" variant="secondary" size="small" {...add} />}
              {!pins.tabs && tabs}
              {mode === 'terms' && <TermsTable venues={venues} />}
              {mode === 'amount' && <AmountTable venues={venues} />}
              {mode === 'dinner' && (
                <DinnerTable venues={venues} dinner={dinner} search={search} onSearch={setSearch}>
                  {!pins.columns && orderBar}
                </DinnerTable>
              )}
            </>
          ) : (
            <EmptyState
              icon="git-compare-outline"
              title={t('empty')}
              message={t('emptyHint', { limit: limits.comparedVenues })}
              action={add}
            />
          )
        }
      </QueryState>
      <ColumnSheet {...sheet.controls} column={sheet.subject} compared={venues} />
    </Screen>
  );
}
