import { limits } from '@yuzhny-stol/contract';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { queryClient } from '@/core/query/query-client';
import { ColumnSheet } from '@/presentation/compare/components/column-sheet';
import { CompareBody } from '@/presentation/compare/components/compare-body';
import {
  CompareToolbar,
  type CompareMode,
} from '@/presentation/compare/components/compare-toolbar';
import { DepartureNotice } from '@/presentation/compare/components/departure-notice';
import { OrderBar } from '@/presentation/compare/components/order-bar';
import { useCanOrderDinner } from '@/presentation/compare/hooks/useCanOrderDinner';
import { useComparedVenues } from '@/presentation/compare/hooks/useComparedVenues';
import { useMenus } from '@/presentation/compare/hooks/useMenus';
import { QueryState } from '@/presentation/shared/components/query-state';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { Screen } from '@/presentation/theme/layout/screen';

export default function CompareRoute(): ReactElement {
  const { t } = useTranslation('compare');
  const compared = useComparedVenues();
  const venues = compared.data ?? [];
  const menus = useMenus(venues);
  const canOrder = useCanOrderDinner();
  const scroller = useRef<ScrollView>(null);
  const [mode, setMode] = useState<CompareMode>('terms');
  const [sheet, setSheet] = useState<{ open: boolean; column?: VenueColumn }>({ open: false });
  const add = { label: t('column.add'), onPress: () => setSheet({ open: true }) };

  function switchTo(next: CompareMode): void {
    setMode(next);
    scroller.current?.scrollTo({ y: 0, animated: false });
    void compared.refetch();
  }

  return (
    <Screen
      title={t('title')}
      back
      action={
        venues.length > 0 &&
        venues.length < limits.comparedVenues && <RoundButton icon="add" {...add} />
      }
      toolbar={
        venues.length > 0 && (
          <CompareToolbar
            venues={venues}
            mode={mode}
            onMode={switchTo}
            onEditColumn={(column) => setSheet({ open: true, column })}
          />
        )
      }
      footer={mode === 'dinner' && canOrder && menus.data && <OrderBar venues={menus.data} />}
      scrollRef={scroller}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <DepartureNotice unlisted={compared.unlisted} />
      <QueryState query={compared}>
        {() =>
          venues.length > 0 ? (
            <CompareBody venues={venues} menus={menus} mode={mode} />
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
      <ColumnSheet
        open={sheet.open}
        column={sheet.column}
        compared={venues}
        onClose={() => setSheet({ ...sheet, open: false })}
      />
    </Screen>
  );
}
