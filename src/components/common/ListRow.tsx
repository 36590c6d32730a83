import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spoken } from '../../i18n/phrases';
import { space } from '../../theme/metrics';
import { Icon } from './Glyph';
import { Note } from './Note';
import { Column } from './Stacks';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface Props extends Pick<TapProps, 'onPress' | 'selected' | 'disabled'> {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row of a settings group or of a sheet's list. */
export const ListRow = ({ title, detail, leading, trailing, ...tap }: Props) => (
  <Tap {...tap} label={spoken(title, detail)} style={styles.row}>
    {leading}
    <Column gap="none" grow>
      <Text variant="label">{title}</Text>
      {detail !== undefined && <Note>{detail}</Note>}
    </Column>
    {trailing ??
      (tap.selected !== false && <Icon name={tap.selected ? 'checkmark' : 'chevron-forward'} />)}
  </Tap>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.xs },
});
