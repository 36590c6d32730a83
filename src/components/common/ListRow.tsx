import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinWithCommas } from '#/i18n/format';
import { space } from '#/theme/metrics';
import { Icon, Spinner } from './Icon';
import { PressableBase, type PressableBaseProps } from './PressableBase';
import { Column } from './Stacks';
import { FitText } from './Text';

interface Props extends Pick<PressableBaseProps, 'onPress' | 'selected'> {
  title: string;
  detail?: string;
  leading?: ReactNode;
  busy?: boolean;
  onBrown?: boolean;
}

/** A row of a card's or a sheet's list. */
export const ListRow = ({ title, detail, leading, busy, onBrown, ...pressable }: Props) => (
  <PressableBase
    {...pressable}
    disabled={busy}
    label={joinWithCommas(title, detail)}
    style={styles.row}
  >
    {leading}
    <Column gap="none" grow>
      <FitText variant="label" color={onBrown ? 'onBrown' : 'text'}>
        {title}
      </FitText>
      {detail !== undefined && (
        <FitText variant="caption" color={onBrown ? 'onBrown' : 'quiet'}>
          {detail}
        </FitText>
      )}
    </Column>
    {busy && <Spinner />}
    {!busy && pressable.selected !== false && (
      <Icon
        name={pressable.selected ? 'checkmark' : 'chevron-forward'}
        color={onBrown ? 'gold' : 'brown'}
      />
    )}
  </PressableBase>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.xs },
});
