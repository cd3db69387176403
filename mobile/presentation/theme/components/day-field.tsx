import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fromMoscowClock } from '@yuzhny-stol/contract';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { palette } from '@/constants/theme';
import { useFormat } from '../hooks/useFormat';
import type { FieldFrameProps } from './field-frame';
import { PickerField } from './picker-field';

export interface DayFieldProps extends FieldFrameProps {
  /** A day of the calendar, in no time zone: `2027-03-08`. */
  value: string;
  onChange: (day: string) => void;
}

/** Opens the platform's calendar: a dialog on Android, and a panel under the field on iOS. */
export function DayField({ value, onChange, ...frame }: DayFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);

  // The calendar works in the device's zone, so the day goes in and comes out by that zone.
  const calendar = {
    value: dayjs(`${value}T12:00`).toDate(),
    onValueChange: (_event: unknown, picked: Date) => onChange(dayjs(picked).format('YYYY-MM-DD')),
  };

  return (
    <PickerField
      {...frame}
      shown={format.date(fromMoscowClock(value))}
      icon="calendar-outline"
      onPress={() =>
        Platform.OS === 'android' ? DateTimePickerAndroid.open(calendar) : setOpen(!open)
      }
    >
      {open && (
        <DateTimePicker
          {...calendar}
          display="inline"
          locale={t('format.locale')}
          accentColor={palette.primary}
        />
      )}
    </PickerField>
  );
}
