import { limits } from '@yuzhny-stol/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { withColumnSwap, type NamedDish, type Swap } from '@/core/compare/dinner';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { SideBySide } from '@/presentation/shared/components/side-by-side';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { Button } from '@/presentation/theme/components/button';
import { SearchField } from '@/presentation/theme/components/search-field';
import { tw } from '@/presentation/theme/lib/tailwind';
import type { TableDinner } from '../hooks/useTableDinner';
import { addToDinner, askToClearDinner, saveCourse } from '../lib/dinner-actions';
import { CourseRow } from './course-row';
import { DinnerIdeas } from './dinner-ideas';
import { DinnerSearch } from './dinner-search';
import { SwapSheet, type SwapTarget } from './swap-sheet';
import { TotalsTable } from './totals-table';

interface DinnerTableProps {
  venues: readonly VenueColumn[];
  dinner: TableDinner;
  search: string;
  onSearch: (text: string) => void;
  /** The buttons that order, where they are not pinned. */
  children?: ReactNode;
}

/** "The same dinner": the dishes that the customer names, and what they come to at each venue. */
export function DinnerTable({
  venues,
  dinner: { rows, totals },
  search,
  onSearch,
  children,
}: DinnerTableProps): ReactElement {
  const { t } = useTranslation('compare');
  const sheet = useSheetFor<SwapTarget>();
  const target = sheet.subject;
  const searching = search.trim() !== '';
  const names = venues.map(({ name }) => name);

  function add(dish: NamedDish): void {
    addToDinner(dish);
    onSearch('');
    Keyboard.dismiss();
  }

  function swapIn({ course: { id }, venue }: SwapTarget, swap: Swap): void {
    const row = rows.find(({ course }) => course.id === id);
    if (!row) return;
    const others = row.matches.filter((_, column) => venues[column]?.id !== venue.id);
    saveCourse(withColumnSwap(row.course, venue.id, swap, others));
  }

  return (
    <View style={tw`gap-3 pt-3`}>
      <SearchField
        label={t('dinner.search')}
        value={search}
        onChangeText={onSearch}
        maxLength={limits.name}
      />
      {searching && <DinnerSearch text={search} venues={venues} onPick={add} />}
      {!searching && rows.length === 0 && <DinnerIdeas venues={venues} onPick={onSearch} />}
      {!searching && rows.length > 0 && (
        <>
          <SideBySide label={t('modes.dinner')} columns={names}>
            {rows.map((row) => (
              <CourseRow
                key={row.course.id}
                {...row}
                venues={venues}
                onChoose={sheet.show}
                onSwap={swapIn}
              />
            ))}
          </SideBySide>
          <TotalsTable names={names} totals={totals} />
          {children}
          <Button
            label={t('dinner.clear')}
            icon="trash-outline"
            variant="text"
            size="small"
            destructive
            onPress={askToClearDinner}
          />
        </>
      )}
      {target && (
        <SwapSheet
          key={sheet.opening}
          {...sheet.controls}
          target={target}
          onSwap={(swap) => swapIn(target, swap)}
        />
      )}
    </View>
  );
}
