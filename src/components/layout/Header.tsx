import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { colors } from '#/theme/colors';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { pageColumn, Row } from '../common/Stacks';
import { FitText } from '../common/Text';

export const TAB_ICONS = {
  Family: 'people',
  Challenges: 'flag',
  Leaderboards: 'trophy',
  Settings: 'settings',
} as const;

export type TabId = keyof typeof TAB_ICONS;

export interface HeaderProps {
  title: string;
  /** The tab that this screen is. Any other screen has a Back button. */
  tab?: TabId;
  action?: ReactNode;
}

export function Header({ title, tab, action }: HeaderProps) {
  const t = useT();
  const navigation = useStackNavigation();
  const { top } = useSafeAreaInsets();
  const { bars } = useBreakpoints();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Row style={[pageColumn, styles.row, { minHeight: bars.header }]}>
        {tab ? (
          <Icon name={TAB_ICONS[tab]} size={22} />
        ) : (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <FitText variant="title" heading={1} grow>
          {title}
        </FitText>
        {action}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.bar },
  row: { paddingVertical: 2, gap: 10 },
});
