import { isStandIn, type DinnerMatch } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Swap } from '@/core/compare/dinner';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon } from '@/presentation/theme/components/icon';
import { Tag } from '@/presentation/theme/components/tag';
import { Tap } from '@/presentation/theme/components/tap';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useMatchText } from '../hooks/useMatchText';
import { AcceptButton } from './accept-button';
import type { SwapTarget } from './swap-sheet';

function ServedDish({ match }: { match: DinnerMatch }): ReactElement {
  const format = useFormat();
  const { measures, notes, difference } = useMatchText()(match);
  return (
    <View style={tw`flex-1 gap-0.5`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
        <AppText variant="detail" weight="medium" style={tw`shrink grow basis-28`}>
          {match.name}
        </AppText>
        <AppText variant="detail" weight="medium">
          {format.roubles(match.amount)}
        </AppText>
      </View>
      {[measures.join(' · '), ...notes].filter(Boolean).map((line) => (
        <AppText key={line} variant="small">
          {line}
        </AppText>
      ))}
      {difference && match.confirmed ? (
        <AppText variant="small" weight="medium" tone="accent">
          {difference}
        </AppText>
      ) : null}
    </View>
  );
}

interface MatchRowProps {
  target: SwapTarget;
  onChoose: (target: SwapTarget) => void;
  onSwap: (target: SwapTarget, swap: Swap) => void;
}

/** What a venue would bring for one dish of the cart. A tap swaps it for another. */
export function MatchRow({ target, onChoose, onSwap }: MatchRowProps): ReactElement {
  const { t } = useTranslation('compare');
  const matchText = useMatchText();
  const { course, venue, match } = target;
  const text = match && matchText(match);
  const dish = text?.spoken ?? t('match.lacking');

  return (
    <View>
      <Tap
        aria-label={t('match.change', { course: course.title, venue: venue.name, dish })}
        onPress={() => onChoose(target)}
        style={tw`min-h-12 flex-row items-center gap-2.5 rounded-xl py-1`}
      >
        <ServerPicture path={match?.photoUrl} size={40} icon={match ? undefined : 'remove'} />
        {match ? (
          <ServedDish match={match} />
        ) : (
          <View style={tw`flex-1 gap-0.5`}>
            <AppText variant="detail" tone="muted" strike>
              {course.title}
            </AppText>
            <AppText variant="small" weight="medium" tone="warning">
              {`${dish} · ${t('match.substitute')}`}
            </AppText>
          </View>
        )}
        <Icon name="swap-horizontal" size={18} tone="outline" />
      </Tap>
      {match && isStandIn(match) && (
        <View style={tw`flex-row flex-wrap items-center justify-between gap-2 py-1`}>
          <View style={tw`shrink grow basis-36`}>
            <Tag
              tone="warning"
              label={t('match.standsFor', { difference: text?.difference, course: course.title })}
            />
          </View>
          <AcceptButton
            match={match}
            venueName={venue.name}
            onSwap={(swap) => onSwap(target, swap)}
          />
        </View>
      )}
    </View>
  );
}
