import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStack } from '../../hooks/useStack';
import { useWords } from '../../hooks/useWords';
import { colors } from '../../theme/colors';
import { space } from '../../theme/metrics';
import { Icon, type IconName } from '../common/Glyph';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stacks';
import { Text } from '../common/Text';
import { column } from './column';

export interface HeaderProps {
  title: string;
  /** A tab's icon. A screen without one has a Back button. */
  icon?: IconName;
  action?: ReactNode;
}

export function Header({ title, icon, action }: HeaderProps) {
  const t = useWords();
  const navigation = useStack();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Row style={[column, styles.row]}>
        {icon ? (
          <Icon name={icon} size={22} />
        ) : (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Text variant="title" heading={1} grow>
          {title}
        </Text>
        {action}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.bar },
  row: { minHeight: 60, paddingVertical: space.sm, gap: 10 },
});
