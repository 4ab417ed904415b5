import type { TextInputProps } from 'react-native';

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } satisfies TextInputProps;

export const EMAIL_INPUT_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  inputMode: 'email',
  autoComplete: 'email',
} satisfies TextInputProps;

export const ACCOUNT_EMAIL_FIELD_PROPS = {
  ...EMAIL_INPUT_PROPS,
  name: 'email',
  returnKeyType: 'next',
} as const;

export const PASSWORD_INPUT_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies TextInputProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  ...PASSWORD_INPUT_PROPS,
  autoComplete: 'new-password',
} as const;
