import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../ui/SwitchRow';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, boolean>;
  title: string;
  subtitle?: string;
}

export function FormSwitchRow<Values extends FieldValues, Output>({ control, name, ...labels }: Props<Values, Output>) {
  const { field } = useController({ control, name });

  return <SwitchRow {...labels} value={field.value} onChange={field.onChange} />;
}
