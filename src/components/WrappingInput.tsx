import type { ComponentProps } from 'react';
import { Keyboard, StyleSheet, type TextStyle } from 'react-native';
import { ErrorText, FieldGroup, Input } from './common/Field';
import { Text } from './common/Text';

interface Props extends ComponentProps<typeof Input> {
  onChangeText: (text: string) => void;
}

/** A box for one line of text, which wraps and grows so that none of it is hidden. */
export const WrappingInput = ({ onChangeText, style, ...rest }: Props) => (
  <Input
    multiline
    returnKeyType="done"
    // react-native-web does not know `submitBehavior` yet.
    blurOnSubmit
    onSubmitEditing={Keyboard.dismiss}
    {...rest}
    onChangeText={(text) => onChangeText(text.replace(/[\r\n]+/g, ' '))}
    style={[styles.input, style]}
  />
);

export const WrappingField = (props: Props) => (
  <FieldGroup>
    <Text variant="label">{props.label}</Text>
    <WrappingInput {...props} />
    <ErrorText>{props.error}</ErrorText>
  </FieldGroup>
);

const styles = StyleSheet.create({
  // A phone sizes a multiline box to its text by itself, and a browser does with `fieldSizing`.
  input: { fieldSizing: 'content', paddingTop: 12, paddingBottom: 12 } as TextStyle,
});
