import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseDateInput, type IsoDate } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';
import { formatNumericDate } from '@/utils/format';
import { DatePickerContext } from './DatePickerContext';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  /** The text as typed; read it with `parseDateInput`. */
  value: string;
  onChangeText: (text: string) => void;
}

/** Adds the dots that a number pad has no key for. */
function insertSeparators(text: string): string {
  if (text.includes('-')) return text;
  return text.replace(/^(\d{2})(\d)/, '$1.$2').replace(/^(\d{1,2}\.\d{2})(\d)/, '$1.$2');
}

export function DateField({ value, onChangeText, ...fieldProps }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { DatePicker } = use(DatePickerContext);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function closePicker(date?: IsoDate) {
    setIsPickerOpen(false);
    if (date) onChangeText(formatNumericDate(date));
  }

  return (
    <>
      <TextField
        {...fieldProps}
        value={value}
        onChangeText={(text) => onChangeText(insertSeparators(text))}
        keyboardType="number-pad"
        placeholder={t('common.datePlaceholder')}
        trailing={
          <IconButton
            variant="plain"
            icon="calendar"
            label={t('common.openCalendar', { field: fieldProps.label })}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && DatePicker && (
        <DatePicker title={fieldProps.label} date={parseDateInput(value) ?? today} onClose={closePicker} />
      )}
    </>
  );
}
