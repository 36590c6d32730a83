import type { TextInput } from 'react-native';

/** Focuses a field. The phone then scrolls it clear of the keyboard. */
export const focusField = (input: TextInput) => input.focus();
