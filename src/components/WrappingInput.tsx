import type { ComponentProps } from 'react';
import { Keyboard, StyleSheet, type TextStyle } from 'react-native';
import { Input } from './common/Field';

interface Props extends ComponentProps<typeof Input> {
  onChangeText: (text: string) => void;
}

/** A box for one line of text, which wraps and grows so that none of it is hidden. */
export const WrappingInput = ({ onChangeText, style, ...rest }: Props) => (
  <Input
    {...rest}
    multiline
    returnKeyType="done"
    // react-native-web does not know `submitBehavior` yet.
    blurOnSubmit
    onSubmitEditing={Keyboard.dismiss}
    onChangeText={(text) => onChangeText(text.replace(/[\r\n]+/g, ' '))}
    style={[styles.input, style]}
  />
);

const styles = StyleSheet.create({
  // A phone sizes a multiline box to its text by itself, and a browser does with `fieldSizing`.
  input: { fieldSizing: 'content', paddingTop: 12, paddingBottom: 12 } as TextStyle,
});
