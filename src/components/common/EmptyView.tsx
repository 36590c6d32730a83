import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Column } from './Stacks';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  /** The next action. */
  children?: ReactNode;
}

/** What a place shows while it has nothing else to show. */
export const EmptyView = ({ icon, title, body, children }: Props) => (
  <Column gap="md" style={styles.empty}>
    <View style={styles.disc}>
      <Icon name={icon} size={32} />
    </View>
    <Column gap="xs">
      <Text variant="title" heading={2} center>
        {title}
      </Text>
      <Text color="quiet" center>
        {body}
      </Text>
    </Column>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  empty: { paddingVertical: space.lg },
  disc: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
