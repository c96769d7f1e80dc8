import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '@/locales/types';
import { translateErrorCode } from '@/utils/errorMessages';
import { DateField } from './DateField';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  type?: 'text' | 'date';
}

/** A text or date field bound to react-hook-form. The schema's messages are error codes; see `domain/formFields`. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  type = 'text',
  ...fieldProps
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorCode = fieldState.error?.message as ErrorCode | undefined;
  const Field = type === 'date' ? DateField : TextField;

  return (
    <Field
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={errorCode ? translateErrorCode(t, errorCode) : fieldProps.errorMessage}
    />
  );
}
