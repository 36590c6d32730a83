import { StyleSheet, View } from 'react-native';
import { startOfDay } from '#/application/rules/dates';
import { selectFamily, selectRunning } from '#/application/selectors/family';
import { Avatar } from '#/components/Avatar';
import { Gradient } from '#/components/common/Gradient';
import { Icon } from '#/components/common/Icon';
import { PressableBase } from '#/components/common/PressableBase';
import { useT } from '#/hooks/useLanguage';
import { useOverlays } from '#/hooks/useOverlays';
import { useAddChild, useNewChallenge } from '#/hooks/useRecordActions';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { useServices } from '#/hooks/useStore';
import { joinWithDots } from '#/i18n/format';
import { formatStage } from '#/i18n/formatDates';
import { colors } from '#/theme/colors';
import { radius, shadow, space } from '#/theme/metrics';

/** The shortest way to Enter Marks: straight there, through a picker, or through the missing step. */
function useEnterMarks() {
  const t = useT();
  const navigation = useStackNavigation();
  const { prompt } = useOverlays();
  const { store } = useServices();
  const addChild = useAddChild();
  const newChallenge = useNewChallenge();

  const offer = (missing: 'noChild' | 'noActive', label: string, onPress: () => void) =>
    prompt({
      title: t(`challenges.${missing}Title`),
      lines: [t(`challenges.${missing}Body`)],
      choices: [{ label, kind: 'primary', onPress }],
    });

  return () => {
    const family = selectFamily(store.getSnapshot().records);
    const today = startOfDay(Date.now());
    if (family.length === 0) return offer('noChild', t('family.addChild'), addChild);
    const choices = selectRunning(family).map(({ profile: { child }, summary }) => ({
      label: summary.challenge.title,
      detail: joinWithDots(child.name, formatStage(t, summary, today)),
      leading: <Avatar avatarId={child.avatarId} size={44} />,
      onPress: () => navigation.navigate('EnterMarks', { id: summary.challenge.id }),
    }));
    const [first] = choices;
    if (!first) return offer('noActive', t('challenges.new'), newChallenge);
    if (choices.length === 1) return first.onPress();
    prompt({ title: t('marks.pick'), choices });
  };
}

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
