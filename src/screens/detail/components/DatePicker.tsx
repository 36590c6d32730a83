import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { endOfDay } from '#/application/rules/dates';
import { fieldBox } from '#/components/common/Field';
import { Icon } from '#/components/common/Icon';
import { PressableBase } from '#/components/common/PressableBase';
import { Text } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { joinWithCommas } from '#/i18n/format';
import { formatDate } from '#/i18n/formatDates';
import { colors } from '#/theme/colors';

export interface DatePickerProps {
  label: string;
  /** Days are given as any time within them, in epoch milliseconds. */
  value: number;
  max: number;
  disabled: boolean;
  onChange: (day: number) => void;
}

/** The phone's own date picker: a compact control on iOS, and a dialog on Android. */
export function DatePicker({ label, value, max, disabled, onChange }: DatePickerProps) {
  const t = useT();
  const picker = {
    mode: 'date',
    value: new Date(value),
    // iOS takes this to the millisecond, and would refuse any later time today.
    maximumDate: new Date(endOfDay(max)),
    onValueChange: (_: unknown, date: Date) => onChange(date.getTime()),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        disabled={disabled}
        accessibilityLabel={label}
        accentColor={colors.brown}
        themeVariant="light"
        style={styles.compact}
      />
    );
  }
  const date = formatDate(t, value);
  return (
    <PressableBase
      label={joinWithCommas(label, date)}
      disabled={disabled}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={styles.box}
    >
      <Text grow>{date}</Text>
      <Icon name="calendar-outline" />
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start' },
  box: { ...fieldBox, flexDirection: 'row', alignItems: 'center' },
});
