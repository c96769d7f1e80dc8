import type { ComponentProps } from 'react';
import { AppText } from './AppText';

type Props = Omit<ComponentProps<typeof AppText>, 'testID'>;

/** Text of any length from a user or a bank, cut with an ellipsis. The app's own wording is never truncated. */
export function TruncatedText({ numberOfLines = 1, ...textProps }: Props) {
  return <AppText {...textProps} numberOfLines={numberOfLines} testID="truncated-text" />;
}
