import { canPick, type DishOption, type OptionGroup } from '@yuzhny-stol/contract';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pickedIn } from '@/core/cart/dish-picks';
import { haptics } from '@/helpers/haptics';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Card } from '@/presentation/theme/components/card';
import { OptionRow } from '@/presentation/theme/components/option-row';
import { Tag } from '@/presentation/theme/components/tag';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import type { DishChoice } from '../hooks/useDishChoice';

/** A long list shows its start, so that the groups below it are not missed. */
const FOLD = { above: 8, to: 6 };

type Rule = 'any' | 'oneAtMost' | 'upTo' | 'exactly' | 'between';

function ruleOf({ min, max, options }: OptionGroup): Rule {
  if (min > 0) return min === max ? 'exactly' : 'between';
  if (max >= options.length) return 'any';
  return max === 1 ? 'oneAtMost' : 'upTo';
}

interface OptionGroupRowsProps {
  group: OptionGroup;
  choice: DishChoice;
  /** The customer has tried to add the dish, so a choice that is missing is an error. */
  insisting: boolean;
  ref?: Ref<View>;
}

export function OptionGroupRows({
  group,
  choice,
  insisting,
  ref,
}: OptionGroupRowsProps): ReactElement {
  const { t } = useTranslation('venue');
  const format = useFormat();
  const { name, min, max, options } = group;
  const { optionIds, paidWithPoints } = choice.item;
  const [pickedAtFirst] = useState(optionIds);
  const [folded, setFolded] = useState(options.length > FOLD.above);

  const picked = pickedIn(group, optionIds);
  const isUnmet = choice.unmet.includes(group);
  const isMissed = isUnmet && insisting;
  const isRadio = min === 1 && max === 1;
  const isFull = max > 1 && picked.length >= max;
  const shown = options.filter(
    ({ id }, index) => !folded || index < FOLD.to || [...pickedAtFirst, ...optionIds].includes(id),
  );

  function row(option: DishOption): ReactElement {
    const selected = picked.includes(option);
    const pickable = canPick(option, paidWithPoints);
    return (
      <OptionRow
        key={option.id}
        multiple={!isRadio}
        label={option.name}
        hint={pickable ? undefined : t(option.available ? 'dish.moneyOnly' : 'soldOut')}
        value={option.price > 0 ? `+${format.roubles(option.price)}` : format.roubles(0)}
        selected={selected}
        disabled={!pickable || (isFull && !selected)}
        onPress={() => {
          haptics.tick();
          choice.tapOption(option.id, group);
        }}
      />
    );
  }

  return (
    <View ref={ref} collapsable={false} style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1`}>
        <AppText weight="semibold" role="heading" aria-level={3} style={tw`shrink`}>
          {name}
        </AppText>
        <View role={isMissed ? 'alert' : undefined} aria-live="polite">
          <Tag
            label={t(`dish.rule.${ruleOf(group)}`, { min, max })}
            tone={isMissed ? 'danger' : isUnmet ? 'warning' : 'muted'}
            icon={isMissed ? 'alert-circle' : min > 0 && !isUnmet ? 'checkmark' : undefined}
          />
        </View>
      </View>
      <Card
        rows
        role={isRadio ? 'radiogroup' : 'group'}
        aria-label={name}
        style={isMissed && tw`border-danger`}
      >
        {shown.map(row)}
      </Card>
      {folded && (
        <Button
          label={t('dish.allOptions', { total: options.length })}
          variant="secondary"
          size="small"
          onPress={() => setFolded(false)}
        />
      )}
    </View>
  );
}
