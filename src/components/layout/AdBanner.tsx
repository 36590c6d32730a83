import { StyleSheet, View } from 'react-native';
import { useT } from '#/hooks/useLanguage';
import { useServices } from '#/hooks/useStore';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';
import { Caption } from '../common/Text';

export function AdBanner() {
  const t = useT();
  const { Creative } = useServices().ads;
  return (
    <View style={styles.banner}>
      <Caption>{t('common.ad')}</Caption>
      <View style={StyleSheet.absoluteFill}>
        <Creative />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: '100%',
    maxWidth: 320,
    minHeight: 50,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control - space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
  },
});
