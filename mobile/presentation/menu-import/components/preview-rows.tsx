import type { DishChange, PreviewedDish, RowProblem } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

function ChangeLine({ field, from, to }: DishChange): ReactElement {
  const { t } = useTranslation('menuImport');
  const format = useFormat();
  const word = (value: DishChange['to']): string => {
    if (value === null) return '—';
    if (typeof value === 'boolean') return t(value ? 'inStock' : 'soldOut');
    if (typeof value === 'string') return value;
    if (field === 'price') return format.roubles(value);
    return field === 'weightG' ? format.weight(value) : format.points(value);
  };
  const change = field === 'description' ? word(to) : `${word(from)} → ${word(to)}`;
  return (
    <AppText variant="detail" weight={field === 'price' ? 'semibold' : undefined} numberOfLines={3}>
      {t(`field.${field}`)}: {change}
    </AppText>
  );
}

export function PreviewedDishRow({ dish }: { dish: PreviewedDish }): ReactElement {
  const { t } = useTranslation('menuImport');
  const format = useFormat();
  const { name, category, portion, weightG, price, available, changes } = dish;
  const facts = [
    category,
    portion ?? (weightG && format.weight(weightG)),
    !available && t('soldOut'),
  ];
  return (
    <View style={tw`py-2.5`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <AppText style={tw`shrink`}>{name}</AppText>
        {!changes.some(({ field }) => field === 'price') && (
          <AppText weight="medium">{format.roubles(price)}</AppText>
        )}
      </View>
      <AppText variant="detail" tone="muted">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      {changes.map((change) => (
        <ChangeLine key={change.field} {...change} />
      ))}
    </View>
  );
}

export function ProblemRow({ problem }: { problem: RowProblem }): ReactElement {
  const { t } = useTranslation('menuImport');
  const { sheet, row, name, reason, value, limit } = problem;
  const place = [sheet, reason !== 'skipped_sheet' && t('row', { row })]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={tw`py-2.5`}>
      <AppText>{[place, name].filter(Boolean).join(' · ')}</AppText>
      <AppText variant="detail" tone="warning">
        {t(`reason.${reason}`, { value, limit })}
      </AppText>
    </View>
  );
}
