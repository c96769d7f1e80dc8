import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/constants/theme';
import { toIsoDate } from '@/domain/dates';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { DatePickerProps } from './DatePickerContext';

/** The iOS calendar is a view, so it goes in a sheet. */
export function IosDatePicker({ title, date, onClose }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const [selection, setSelection] = useState(() => parseISO(date));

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
