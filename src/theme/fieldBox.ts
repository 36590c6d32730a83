import { colors } from './colors';
import { CONTROL_HEIGHT, radius } from './metrics';

/** The outline and fill of anything that takes a value. */
export const fieldBox = {
  minHeight: CONTROL_HEIGHT,
  borderRadius: radius.control,
  borderWidth: 1.5,
  borderStyle: 'solid',
  borderColor: colors.fieldBorder,
  backgroundColor: colors.field,
} as const;
