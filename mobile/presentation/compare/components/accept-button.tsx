import { isStandIn, type DinnerMatch } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Swap } from '@/core/compare/dinner';
import { Button } from '@/presentation/theme/components/button';
import { tw } from '@/presentation/theme/lib/tailwind';

interface AcceptButtonProps {
  match: DinnerMatch;
  venueName: string;
  onSwap: (swap: Swap) => void;
  /** For a third of a phone's width. */
  narrow?: boolean;
}

/** Lets a stand-in count as the dish that was asked for. Nothing for any other match. */
export function AcceptButton({
  match,
  venueName,
  onSwap,
  narrow,
}: AcceptButtonProps): ReactElement | null {
  const { t } = useTranslation('compare');
  if (!isStandIn(match)) return null;
  const { dishId: id, name, portion } = match;
  return (
    <Button
      label={t('match.accept')}
      aria-label={`${t('match.accept')}: ${name}, ${venueName}`}
      variant="outline"
      size="small"
      onPress={() => onSwap({ id, name, portion })}
      style={narrow && tw`px-1`}
    />
  );
}
