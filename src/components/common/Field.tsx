import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import type { FieldState } from '#/hooks/useForm';
import { useLanguage } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import { CONTROL_HEIGHT, radius, space } from '#/theme/metrics';
import { typeStylesFor } from '#/theme/type';
import { focusField } from './focusField';
import { Icon } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';

export type Focusable = Pick<TextInput, 'focus'>;

interface Props extends TextInputProps, FieldState {
  label: string;
  ref?: Ref<Focusable>;
}

/** Each focus signal is answered once, even by a field that is mounted again. */
const answered = new WeakSet<object>();

/** A field's box alone, for a row that shows its label and error itself. */
export function Input({ label, error, focusSignal, ref, style, ...rest }: Props) {
  const input = useRef<TextInput>(null);
  const [focus, setFocus] = useState<'empty' | 'filled'>();
  const { fontFamily, fontSize } = typeStylesFor(useLanguage()).body;

  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  useEffect(() => {
    if (!focusSignal || answered.has(focusSignal) || !input.current) return;
    answered.add(focusSignal);
    focusField(input.current);
  }, [focusSignal]);

  return (
    <TextInput
      {...rest}
      {...{ 'aria-invalid': Boolean(error) }}
      ref={input}
      aria-label={label}
      accessibilityHint={error}
      autoComplete="off"
      placeholderTextColor={colors.fieldBorder}
      // Android would select the first digit typed into an empty field, at its next layout.
      selectTextOnFocus={rest.selectTextOnFocus && rest.value !== '' && focus !== 'empty'}
      onFocus={() => setFocus(rest.value === '' ? 'empty' : 'filled')}
      onBlur={() => setFocus(undefined)}
      style={[
        styles.input,
        { fontFamily, fontSize },
        focus && styles.focused,
        Boolean(error) && styles.invalid,
        style,
      ]}
    />
  );
}

export function ErrorText({ children }: { children?: string }) {
  useAnnouncement(children);
  if (!children) return null;
  return (
    <Row gap="xs" role="alert" aria-live="polite">
      <Icon name="alert-circle" color="error" size={16} />
      <Text variant="caption" color="error" grow>
        {children}
      </Text>
    </Row>
  );
}

export const Field = (props: Props) => (
  <Column gap="xs">
    <Text variant="label">{props.label}</Text>
    <Input {...props} />
    <ErrorText>{props.error}</ErrorText>
  </Column>
);

const styles = StyleSheet.create({
  input: {
    minHeight: CONTROL_HEIGHT,
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
    color: colors.text,
  },
  focused: {
    borderColor: colors.brown,
    outlineColor: colors.brown,
    outlineStyle: 'solid',
    outlineWidth: 1.5,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
});
