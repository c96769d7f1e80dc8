import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  placeholder: 'name@ukr.net',
} as const satisfies TextInputProps;
