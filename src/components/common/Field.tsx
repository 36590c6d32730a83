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
import {
  Keyboard,
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
  type TextStyle,
  type ViewProps,
} from 'react-native';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import type { FieldState, FocusSignal } from '#/hooks/useForm';
import { useLanguage, useT } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import { CONTROL_HEIGHT, radius, space } from '#/theme/metrics';
import { typeStylesFor } from '#/theme/type';
import { Icon } from './Icon';
import { ScrollAreaContext } from './ScrollArea';
import { Text } from './Text';

export type Focusable = Pick<TextInput, 'focus'>;

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur'>, FieldState {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<Focusable>;
}

/** The outline and fill of anything that takes a value. */
export const fieldBox = {
  minHeight: CONTROL_HEIGHT,
  paddingHorizontal: 12,
  borderRadius: radius.control,
  borderWidth: 1.5,
  borderStyle: 'solid',
  borderColor: colors.fieldBorder,
  backgroundColor: colors.field,
} as const;

const answered = new WeakSet<FocusSignal>();

/** Whether this is the signal's first answer: a field that is mounted again must not act twice. */
function answer(signal: FocusSignal | undefined, label: string) {
  if (!signal || answered.has(signal)) return false;
  answered.add(signal);
  signal.onAnswer?.(label);
  return true;
}

const FieldGroupContext = createContext<RefObject<View | null> | undefined>(undefined);

interface FieldGroupProps extends ViewProps {
  label?: string;
  error?: string;
}

/** An input with its label and error. All of it is kept above the keyboard while it has focus. */
export function FieldGroup({ label, error, style, children, onLayout }: FieldGroupProps) {
  const group = useRef<View>(null);
  return (
    <FieldGroupContext value={group}>
      <View ref={group} collapsable={false} onLayout={onLayout} style={[styles.group, style]}>
        {label !== undefined && <Text variant="label">{label}</Text>}
        {children}
        {error !== undefined && <ErrorText>{error}</ErrorText>}
      </View>
    </FieldGroupContext>
  );
}

function Input({ label, error, focusSignal, autoFocus, ref, style, onChangeText, ...rest }: Props) {
  const input = useRef<TextInput>(null);
  const groupRef = use(FieldGroupContext);
  const scrollArea = use(ScrollAreaContext);
  const [focused, setFocused] = useState(false);
  const [typing, setTyping] = useState(false);
  // iOS selects the text for `focus()`, but not for its own `autoFocus`.
  const [mountSignal] = useState(autoFocus ? {} : undefined);
  const { fontFamily, fontSize } = typeStylesFor(useLanguage()).body;
  const { selectTextOnFocus, value } = rest;

  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  useEffect(() => {
    if (answer(focusSignal ?? mountSignal, label)) input.current?.focus();
  }, [focusSignal, mountSignal, label]);
  // Runs again for a refused Save, which may find the field focused but scrolled away.
  useEffect(() => {
    const view = groupRef?.current ?? input.current;
    if (focused && view) return scrollArea?.keepInView(view);
  }, [focused, focusSignal, groupRef, scrollArea]);
  useEffect(() => {
    if (focused && error) scrollArea?.reveal();
  }, [focused, error, scrollArea]);
  // React DOM reports no change for a 9 pasted over a 9, which may be the next paper's mark.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const box = input.current as unknown as HTMLInputElement;
    const reportSame = () => box.value === value && onChangeText(value);
    box.addEventListener('input', reportSame);
    return () => box.removeEventListener('input', reportSame);
  }, [value, onChangeText]);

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
      selectTextOnFocus={selectTextOnFocus && value !== '' && !typing}
      onChangeText={(text) => {
        setTyping(focused);
        onChangeText(text);
      }}
      onFocus={() => {
        setFocused(true);
        // On iOS a tap selects nothing, so 9 typed over 8 would give 89.
        if (selectTextOnFocus && Platform.OS === 'ios')
          input.current?.setSelection(0, value.length);
      }}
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

/** A box for a number, which typing replaces. On iOS a pad with no button label gets a blank bar. */
export function NumberInput(props: Props) {
  const t = useT();
  return (
    <Input
      keyboardType="number-pad"
      selectTextOnFocus
      inputAccessoryViewButtonLabel={t('common.done')}
      {...props}
    />
  );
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
    style={[styles.wrapping, style]}
  />
);

export const TextField = (props: Props) => (
  <FieldGroup label={props.label} error={props.error}>
    <WrappingInput {...props} />
  </FieldGroup>
);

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

const styles = StyleSheet.create({
  group: { gap: space.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  input: { ...fieldBox, minWidth: 0, paddingVertical: space.sm, color: colors.text },
  // A phone sizes a multiline box to its text by itself, and a browser does with `fieldSizing`.
  wrapping: { fieldSizing: 'content', paddingTop: 12, paddingBottom: 12 } as TextStyle,
  focused: {
    borderColor: colors.brown,
    outlineColor: colors.brown,
    outlineStyle: 'solid',
    outlineWidth: 1.5,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
});
