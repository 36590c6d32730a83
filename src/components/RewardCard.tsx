import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RewardState } from '#/application/rules/settle';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';
import { Card } from './common/Card';
import { Emoji, Icon, Spinner } from './common/Icon';
import { PressableBase } from './common/PressableBase';
import { Column, Row } from './common/Stacks';
import { FitText, longestWord } from './common/Text';

export const REWARD_STATE_COLORS = {
  locked: 'quiet',
  unlocked: 'reached',
  given: 'brown',
} as const;

/** A reward's emoji, which is grey until it is won. */
export const RewardPicture = ({
  icon,
  size,
  grey,
}: {
  icon: string;
  size: number;
  grey?: boolean;
}) => (
  <View style={grey && styles.grey}>
    <Emoji symbol={icon} size={size} />
  </View>
);

const PICTURE_ROOM = 48;
const LETTER_WIDTH = 9;

interface Props {
  icon: string;
  title: string;
  state: RewardState;
  detail?: string;
  /** Its Given buttons. */
  children?: ReactNode;
}

/** A reward as a row, for a parent. The buttons move down when the title needs their room. */
export function RewardCard({ icon, title, state, detail, children }: Props) {
  const { wordZoom } = useBreakpoints();
  const titleRoom = PICTURE_ROOM + Math.max(longestWord([title]), 8) * LETTER_WIDTH * wordZoom;
  return (
    <Card gold={state === 'unlocked'} style={styles.card}>
      <Row style={[styles.reward, { flexBasis: titleRoom }]}>
        <RewardPicture icon={icon} size={32} grey={state === 'locked'} />
        <Column gap="none" grow>
          <FitText variant="label">{title}</FitText>
          {detail !== undefined && (
            <FitText variant="tag" color={REWARD_STATE_COLORS[state]}>
              {detail}
            </FitText>
          )}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

interface GivenProps {
  label: string;
  text: string;
  given: boolean;
  /** Resolves once the change is stored or refused. */
  onPress: () => Promise<void>;
}

/** The tick box that records a reward as handed over. */
export function GivenButton({ label, text, given, onPress }: GivenProps) {
  const [writes, setWrites] = useState(0);
  const color = given ? 'onBrown' : 'brown';

  async function press() {
    setWrites((count) => count + 1);
    await onPress();
    setWrites((count) => count - 1);
  }

  return (
    <PressableBase
      label={label}
      selected={given}
      aria-busy={writes > 0}
      onPress={press}
      style={[styles.button, given && styles.given]}
    >
      {writes > 0 ? (
        <Spinner color={color} />
      ) : (
        <Icon name={given ? 'checkmark-circle' : 'ellipse-outline'} color={color} />
      )}
      <FitText variant="tag" color={color}>
        {text}
      </FitText>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  // iOS draws no greyscale filter, so the fading must tell on its own.
  grey: { opacity: 0.6, filter: 'grayscale(1)' },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: space.sm,
    paddingHorizontal: 10,
  },
  reward: { flexGrow: 1, flexShrink: 1 },
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.brown,
  },
  given: { backgroundColor: colors.reached, borderColor: colors.reached },
});
