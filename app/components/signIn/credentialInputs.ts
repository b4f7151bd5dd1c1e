import type {TextFieldProps} from '../shared/TextField';

// What the keyboard and a password manager need to know about each field.

const verbatim = {
  leftToRight: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export const emailInput = {
  ...verbatim,
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
} satisfies Partial<TextFieldProps>;

export const passwordInput = {
  ...verbatim,
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies Partial<TextFieldProps>;
