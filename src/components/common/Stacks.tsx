import { StyleSheet, View, type ViewProps } from 'react-native';
import { MAX_CONTENT_WIDTH, space } from '#/theme/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes the free width of a row. */
  grow?: boolean;
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
});

// A phone drops a view that draws nothing, and its role with it, unless it is not collapsable.
export const Column = ({ gap = 'sm', grow, style, ...rest }: Props) => (
  <View collapsable={!rest.role} {...rest} style={[gaps[gap], grow && styles.grow, style]} />
);

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes the ends apart, and wraps if they do not fit. */
  spread?: boolean;
}

export const Row = ({ gap = 'sm', grow, wrap, spread, style, ...rest }: RowProps) => (
  <View
    collapsable={!rest.role}
    {...rest}
    style={[
      styles.row,
      gaps[gap],
      grow && styles.grow,
      wrap && styles.wrap,
      spread && styles.spread,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  pageColumn: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    marginHorizontal: 'auto',
    paddingHorizontal: space.lg,
  },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
});

/** Inside the gutters on a phone, and centred on a tablet. */
export const pageColumn = styles.pageColumn;
