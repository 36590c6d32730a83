import { StyleSheet, View } from 'react-native';
import type { Child } from '#/application/records';
import { Avatar } from '#/components/Avatar';
import { Icon } from '#/components/common/Icon';
import { Column, Row } from '#/components/common/Stacks';
import { FitText } from '#/components/common/Text';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import { radius } from '#/theme/metrics';
import { BoardSection } from './BoardSection';

/** A board's shape on the free plan. It is given names only, so it has no rank or value to leak. */
export function LockedBoard({ title, rows }: { title: string; rows: Child[] }) {
  const t = useT();
  const { width } = useBreakpoints();
  return (
    <BoardSection title={title} measure={t('common.locked')}>
      {rows.map(({ id, name, avatarId }) => (
        <Row key={id}>
          <Icon name="lock-closed" size={16} color="quiet" />
          {width !== 'small' && <Avatar avatarId={avatarId} size={36} />}
          <Column gap="xs" grow>
            <Row spread>
              <FitText variant="label">{name}</FitText>
              <View style={[styles.blank, styles.figure]} />
            </Row>
            <View style={[styles.blank, styles.details]} />
          </Column>
        </Row>
      ))}
    </BoardSection>
  );
}

const styles = StyleSheet.create({
  blank: { borderRadius: radius.pill, backgroundColor: colors.wash },
  figure: { width: 40, height: 20, marginLeft: 'auto' },
  details: { width: '60%', height: 10 },
});
