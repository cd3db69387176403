import { dateField, moscowDate } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serverNow } from '@/core/api/server-clock';
import type { SheetControls } from '@/presentation/shared/hooks/useSheetFor';
import { Button } from '@/presentation/theme/components/button';
import { DayField } from '@/presentation/theme/components/day-field';
import { Sheet } from '@/presentation/theme/components/sheet';
import { tw } from '@/presentation/theme/lib/tailwind';

interface DaySheetProps extends SheetControls {
  title: string;
  submitLabel: string;
  /** Today, unless it is given. */
  initial?: string;
  /** Why this day cannot be picked, if it cannot. */
  problemWith?: (day: string) => string | undefined;
  onPick: (day: string) => void;
}

export function DaySheet({
  submitLabel,
  initial,
  problemWith,
  onPick,
  ...sheet
}: DaySheetProps): ReactElement {
  const { t } = useTranslation('venueHours');
  const [day, setDay] = useState(() => initial ?? moscowDate(serverNow()));
  const isDay = dateField.safeParse(day).success;
  const error = isDay && sheet.open ? problemWith?.(day) : undefined;
  return (
    <Sheet
      {...sheet}
      footer={
        <Button
          label={submitLabel}
          size="large"
          disabled={!isDay || !!error}
          style={tw`flex-1`}
          onPress={() => {
            onPick(day);
            sheet.onClose();
          }}
        />
      }
    >
      <DayField label={t('date')} value={day} onChange={setDay} error={error} />
    </Sheet>
  );
}
