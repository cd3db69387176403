import { isStandIn, type DinnerMatch } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { bestValues } from '@/core/compare/best-values';
import type { Swap } from '@/core/compare/dinner';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { SideBySideRow, type SideBySideCell } from '@/presentation/shared/components/side-by-side';
import { useStackedColumns } from '@/presentation/shared/hooks/useStackedColumns';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon } from '@/presentation/theme/components/icon';
import { Stepper } from '@/presentation/theme/components/stepper';
import { Tap } from '@/presentation/theme/components/tap';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useMatchText } from '../hooks/useMatchText';
import type { DinnerRow } from '../hooks/useTableDinner';
import { saveCourse } from '../lib/dinner-actions';
import { AcceptButton } from './accept-button';
import type { SwapTarget } from './swap-sheet';

function MatchTile({ match, stacked }: { match: DinnerMatch; stacked: boolean }): ReactElement {
  const format = useFormat();
  const { measures, notes, difference } = useMatchText()(match);
  const details = [measures.join(stacked ? ' · ' : '\n'), ...notes].filter(Boolean);
  const swapIcon = <Icon name="swap-horizontal" size={18} tone="outline" />;
  return (
    <View style={stacked ? tw`flex-row items-center gap-2.5` : tw`gap-1`}>
      <View style={tw`flex-row items-center gap-2`}>
        <ServerPicture path={match.photoUrl} size={40} />
        {!stacked && swapIcon}
      </View>
      <View style={tw.style('gap-0.5', stacked && 'flex-1')}>
        <AppText variant="small" tone="default" numberOfLines={4}>
          {match.name}
        </AppText>
        <AppText weight="semibold">{format.roubles(match.amount)}</AppText>
        {details.length > 0 && <AppText variant="small">{details.join('\n')}</AppText>}
        {difference ? (
          <AppText variant="small" weight="medium" tone={isStandIn(match) ? 'warning' : 'accent'}>
            {difference}
          </AppText>
        ) : null}
      </View>
      {stacked && swapIcon}
    </View>
  );
}

interface CourseRowProps extends DinnerRow {
  venues: readonly VenueColumn[];
  onChoose: (target: SwapTarget) => void;
  onSwap: (target: SwapTarget, swap: Swap) => void;
}

/** One dish of the dinner with its quantity, as each venue serves it. */
export function CourseRow({
  course,
  matches,
  venues,
  onChoose,
  onSwap,
}: CourseRowProps): ReactElement {
  const { t } = useTranslation('compare');
  const matchText = useMatchText();
  const stacked = useStackedColumns(venues.length);
  const { title } = course;
  // A smaller pizza is not a better price.
  const best = bestValues(
    matches.map((match) => (match && !isStandIn(match) ? match.amount : null)),
    'lower',
  );

  function cellOf(venue: VenueColumn, column: number): SideBySideCell {
    const match = matches[column];
    if (match === undefined) return { text: '…', tone: 'muted' };
    const target = { course, venue, match };
    const text = match ? matchText(match).spoken : t('match.lacking');
    const content = (
      <>
        <Tap
          aria-label={t('match.change', { course: title, venue: venue.name, dish: text })}
          onPress={() => onChoose(target)}
          style={tw`min-h-11 grow gap-0.5 rounded-xl`}
        >
          {match ? (
            <MatchTile match={match} stacked={stacked} />
          ) : (
            <>
              <AppText variant="small" weight="medium" tone="warning">
                {text}
              </AppText>
              <AppText variant="small" tone="default" weight="medium" style={tw`underline`}>
                {t('match.substitute')}
              </AppText>
            </>
          )}
        </Tap>
        {match && (
          <AcceptButton
            narrow
            match={match}
            venueName={venue.name}
            onSwap={(swap) => onSwap(target, swap)}
          />
        )}
      </>
    );
    return { text, content, best: best[column], hasControls: true };
  }

  return (
    <SideBySideRow
      label={title}
      heading={
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2 pb-1.5`}>
          <AppText weight="semibold" style={tw`shrink grow basis-40`}>
            {title}
          </AppText>
          <Stepper
            name={title}
            value={course.qty}
            onChange={(qty) => saveCourse({ ...course, qty })}
          />
        </View>
      }
      cells={venues.map(cellOf)}
    />
  );
}
