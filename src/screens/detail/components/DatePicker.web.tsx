import { useState } from 'react';
import { toIsoDay } from '#/application/rules/dates';
import { fieldBox } from '#/components/common/Field';
import { Caption } from '#/components/common/Text';
import { useLanguage, useT } from '#/hooks/useLanguage';
import { formatDate } from '#/i18n/formatDates';
import { colors } from '#/theme/colors';
import { typeStylesFor } from '#/theme/type';
import type { DatePickerProps } from './DatePicker';

/** The browser's own date picker. It keeps its own text, which is no date while half typed. */
export function DatePicker({ label, value, max, disabled, onChange }: DatePickerProps) {
  const t = useT();
  const { fontFamily, fontSize } = typeStylesFor(useLanguage()).body;
  const [initial] = useState(value);
  return (
    <>
      <input
        type="date"
        required
        disabled={disabled}
        aria-label={label}
        defaultValue={toIsoDay(initial)}
        max={toIsoDay(max)}
        onChange={({ target }) => onChange(Date.parse(`${target.value}T00:00`))}
        style={{
          ...fieldBox,
          boxSizing: 'border-box',
          width: '100%',
          paddingInline: fieldBox.paddingHorizontal,
          color: colors.text,
          fontFamily,
          fontSize,
        }}
      />
      {/* The box follows the browser's order of day and month, which may not be the parent's. */}
      {value >= 0 && <Caption>{formatDate(t, value)}</Caption>}
    </>
  );
}
