import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { toIsoDate } from '@/domain/dates';
import type { DatePickerProps } from './DatePickerContext';

/** Opens Android's dialog once. The library's component would reset the selection each time its callbacks changed. */
export function AndroidDatePicker({ date, onClose }: DatePickerProps) {
  const closePicker = useEffectEvent(onClose);

  useEffect(() => {
    DateTimePickerAndroid.open({
      value: parseISO(date),
      onValueChange: (_event, value) => closePicker(toIsoDate(value)),
      onDismiss: () => closePicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [date]);

  return null;
}
