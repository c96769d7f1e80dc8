import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { colors } from '@/constants/theme';
import { toIsoDate } from '@/domain/dates';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { DatePickerProps } from './DatePickerContext';

/** Android shows its own dialog; the iOS calendar is a view, so it goes in a sheet. */
export function SystemDatePicker({ title, date, onClose }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const [selection, setSelection] = useState(() => parseISO(date));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={selection}
        onValueChange={(_event, value) => onClose(toIsoDate(value))}
        onDismiss={() => onClose()}
      />
    );
  }
  return (
    <BottomSheet
      title={title}
      onClose={() => onClose()}
      footer={<Button label={t('common.done')} onPress={() => onClose(toIsoDate(selection))} />}
    >
      <DateTimePicker
        display="inline"
        locale={i18n.language}
        themeVariant="light"
        accentColor={colors.accentText}
        value={selection}
        onValueChange={(_event, value) => setSelection(value)}
      />
    </BottomSheet>
  );
}
