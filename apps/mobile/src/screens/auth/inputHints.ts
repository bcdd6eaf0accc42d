import type { TextFieldProps } from '../../components/kit';

type Hints = Partial<TextFieldProps>;

// What keyboards and password managers need to know about each field.
const VERBATIM: Hints = { autoCapitalize: 'none', autoCorrect: false };

export const EMAIL_INPUT: Hints = {
  ...VERBATIM,
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
};

export const PASSWORD_INPUT: Hints = {
  ...VERBATIM,
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoComplete: 'current-password',
  enterKeyHint: 'go',
};

export const NEW_PASSWORD_INPUT: Hints = { ...PASSWORD_INPUT, autoComplete: 'new-password' };

export const NAME_INPUT: Hints = {
  icon: 'person-outline',
  autoCapitalize: 'words',
  autoComplete: 'name',
};

export const LEADS_TO_NEXT: Hints = { enterKeyHint: 'next', submitBehavior: 'submit' };
