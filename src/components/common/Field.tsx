import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
  type RefObject,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type ViewProps } from 'react-native';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import type { FieldState, FocusSignal } from '#/hooks/useForm';
import { useLanguage } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import { fieldBox } from '#/theme/fieldBox';
import { space } from '#/theme/metrics';
import { typeStylesFor } from '#/theme/type';
import { Icon } from './Icon';
import { ScrollAreaContext } from './ScrollArea';
import { Text } from './Text';

export type Focusable = Pick<TextInput, 'focus'>;

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur'>, FieldState {
  label: string;
  ref?: Ref<Focusable>;
}

const answered = new WeakSet<FocusSignal>();

/** Whether this is the signal's first answer: a field that is mounted again must not act twice. */
function answer(signal: FocusSignal | undefined, label: string) {
  if (!signal || answered.has(signal)) return false;
  answered.add(signal);
  signal.onAnswer?.(label);
  return true;
}

const FieldGroupContext = createContext<RefObject<View | null> | undefined>(undefined);

/** An input with its label and error. All of it is kept above the keyboard while it has focus. */
export function FieldGroup({ style, ...rest }: ViewProps) {
  const group = useRef<View>(null);
  return (
    <FieldGroupContext value={group}>
      <View {...rest} ref={group} collapsable={false} style={[styles.group, style]} />
    </FieldGroupContext>
  );
}

/** A field's box alone, for a `FieldGroup` that lays out its label and error itself. */
export function Input({ label, error, focusSignal, ref, style, onChangeText, ...rest }: Props) {
  const input = useRef<TextInput>(null);
  const groupRef = use(FieldGroupContext);
  const scrollArea = use(ScrollAreaContext);
  const [focused, setFocused] = useState(false);
  const [typing, setTyping] = useState(false);
  const { fontFamily, fontSize } = typeStylesFor(useLanguage()).body;

  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  useEffect(() => {
    if (answer(focusSignal, label)) input.current?.focus();
  }, [focusSignal, label]);
  // Runs again for a refused Save, which may find the field focused but scrolled away.
  useEffect(() => {
    const view = groupRef?.current ?? input.current;
    if (focused && view) return scrollArea?.keepInView(view);
  }, [focused, focusSignal, groupRef, scrollArea]);
  useEffect(() => {
    if (focused && error) scrollArea?.reveal();
  }, [focused, error, scrollArea]);

  return (
    <TextInput
      {...rest}
      {...{ 'aria-invalid': Boolean(error) }}
      ref={input}
      aria-label={label}
      accessibilityHint={error}
      autoComplete="off"
      placeholderTextColor={colors.fieldBorder}
      // Android selects all at the next layout after this turns on, so it stays off until blur.
      selectTextOnFocus={rest.selectTextOnFocus && rest.value !== '' && !typing}
      onChangeText={(text) => {
        setTyping(focused);
        onChangeText?.(text);
      }}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        setTyping(false);
      }}
      style={[
        styles.input,
        { fontFamily, fontSize },
        focused && styles.focused,
        Boolean(error) && styles.invalid,
        style,
      ]}
    />
  );
}

interface ErrorTextProps extends Pick<FieldState, 'focusSignal'> {
  /** With `focusSignal`, for a problem that has no input: its name in the form's footer. */
  label?: string;
  children?: string;
}

export const ErrorText = (props: ErrorTextProps) =>
  props.children ? <ErrorLine {...props} /> : null;

function ErrorLine({ label = '', focusSignal, children }: ErrorTextProps) {
  const line = useRef<View>(null);
  const scrollArea = use(ScrollAreaContext);
  useAnnouncement(children);
  useEffect(() => {
    if (line.current && answer(focusSignal, label)) return scrollArea?.keepInView(line.current);
  }, [focusSignal, label, scrollArea]);

  return (
    <View ref={line} role="alert" collapsable={false} style={styles.error}>
      <Icon name="alert-circle" color="error" size={16} />
      <Text variant="caption" color="error" grow>
        {children}
      </Text>
    </View>
  );
}

export const Field = (props: Props) => (
  <FieldGroup>
    <Text variant="label">{props.label}</Text>
    <Input {...props} />
    <ErrorText>{props.error}</ErrorText>
  </FieldGroup>
);

const styles = StyleSheet.create({
  group: { gap: space.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  input: {
    ...fieldBox,
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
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
