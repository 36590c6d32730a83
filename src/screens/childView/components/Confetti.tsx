import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useReducedMotion } from '#/hooks/useReducedMotion';
import { confettiColors } from '#/theme/colors';

const PIECES = 36;
const FALL_MS = 3200;

const scatter = () =>
  Array.from({ length: PIECES }, (_, index) => ({
    left: (index + Math.random()) / PIECES,
    lead: Math.random(),
    sway: Math.random() * 2 - 1,
    color: confettiColors[index % confettiColors.length],
  }));

type PieceProps = ReturnType<typeof scatter>[number] & { time: SharedValue<number>; drop: number };

function Piece({ left, lead, sway, color, time, drop }: PieceProps) {
  const falling = useAnimatedStyle(() => ({
    transform: [
      { translateY: (time.get() * (1.7 + lead / 2) - lead * 0.6 - 0.03) * drop },
      { translateX: Math.sin(time.get() * 9 + lead * 6) * 28 * sway },
      { rotate: `${time.get() * 900 * sway}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.piece, { left: `${left * 100}%`, backgroundColor: color }, falling]}
    />
  );
}

function ConfettiPieces() {
  const { height } = useWindowDimensions();
  const [pieces] = useState(scatter);
  const time = useSharedValue(0);
  useEffect(() => time.set(withTiming(1, { duration: FALL_MS, easing: Easing.linear })), [time]);
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.sky]}>
      {pieces.map((piece) => (
        <Piece key={piece.left} {...piece} time={time} drop={height} />
      ))}
    </View>
  );
}

/** Confetti that falls once. */
export function Confetti() {
  const reducedMotion = useReducedMotion();
  const [falling, setFalling] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setFalling(false), FALL_MS);
    return () => clearTimeout(timer);
  }, []);

  return falling && !reducedMotion ? <ConfettiPieces /> : null;
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 9, height: 14, borderRadius: 2 },
});
