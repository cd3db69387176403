import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  dayPattern,
  promotionInstant,
  type StartOrEnd,
} from '@/core/promotion-editor/promotion-days';
import { DayField } from '@/presentation/theme/components/day-field';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import type { FormPartProps } from './form-part';

const hints = { startsAt: 'form.startsHint', endsAt: 'form.endsHint' } as const;

/** The first or the last day, with the exact moment that will be saved under it. */
export function PromotionDayField({
  control,
  stored,
  which,
}: FormPartProps & { which: StartOrEnd }): ReactElement {
  const { t } = useTranslation('promotionEditor');
  const format = useFormat();
  // Moving the first day can mend the last day's refusal.
  const { field, fieldState } = useController({ control, name: which, rules: { deps: 'endsAt' } });
  const at = dayPattern.test(field.value) && promotionInstant(which, field.value, stored?.[which]);
  return (
    <DayField
      label={t(`form.${which}`)}
      value={field.value}
      onChange={field.onChange}
      hint={at ? t(hints[which], { when: `${format.date(at)}, ${format.time(at)}` }) : undefined}
      error={fieldState.error?.message}
    />
  );
}
