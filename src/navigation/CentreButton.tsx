import { StyleSheet, View } from 'react-native';
import { Gradient } from '#/components/common/Gradient';
import { Icon } from '#/components/common/Icon';
import { PressableBase } from '#/components/common/PressableBase';
import { useT } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import { radius, shadow, space } from '#/theme/metrics';
import { useEnterMarks } from './useEnterMarks';

export const CENTRE_SIZE = 60;

export function CentreButton() {
  const t = useT();
  const enterMarks = useEnterMarks();
  return (
    <PressableBase label={t('marks.enter')} onPress={enterMarks} style={styles.button}>
      <Gradient tone="hero" style={styles.disc}>
        <View style={styles.ring}>
          <Icon name="pencil" size={24} color="onBrown" />
        </View>
      </Gradient>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: -space.xs,
    alignSelf: 'center',
    borderRadius: radius.pill,
    boxShadow: shadow.raised,
  },
  disc: { width: CENTRE_SIZE, height: CENTRE_SIZE, padding: space.xs, borderRadius: radius.pill },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.washOnBrown,
  },
});
