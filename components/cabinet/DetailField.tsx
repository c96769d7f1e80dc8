import { AppText } from '../ui/AppText';
import { Stack } from '../ui/Stack';

interface Props {
  label: string;
  /** Nothing is shown without one. */
  value?: string;
}

/** A label above a value that may run over several lines. */
export function DetailField({ label, value }: Props) {
  if (!value) return null;
  return (
    <Stack accessible gap="xxs">
      <AppText variant="note" color="muted">
        {label}
      </AppText>
      <AppText>{value}</AppText>
    </Stack>
  );
}
