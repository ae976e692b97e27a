import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../components/useAnimatedNumber';
import { useColors, type ColorName } from '../../theme/colors';

const PIECE_COUNT = 26;
const PIECE_COLORS: ColorName[] = ['heroHighlight', 'heroWarning', 'onHero', 'heroDanger'];

/** Successive multiples of this angle never line up, which spreads the pieces evenly. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function Piece({ index, spread }: { index: number; spread: SharedValue<number> }): ReactElement {
  const backgroundColor = useColors()[PIECE_COLORS[index % PIECE_COLORS.length] ?? 'onHero'];
  const angle = index * GOLDEN_ANGLE;
  const horizontalRadius = 88 + (index * 76) / PIECE_COUNT;
  const verticalRadius = 76;
  const positionStyle = useAnimatedStyle(() => ({
    opacity: spread.get(),
    transform: [
      { translateX: Math.cos(angle) * horizontalRadius * spread.get() },
      { translateY: Math.sin(angle) * verticalRadius * spread.get() },
      { rotate: `${angle * spread.get()}rad` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.piece, index % 3 === 0 && styles.roundPiece, { backgroundColor }, positionStyle]}
    />
  );
}

/** Bursts outward from the centre of its parent and stays there. */
export function Confetti(): ReactElement {
  const spread = useAnimatedNumber(1, 0);
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.origin]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece key={index} index={index} spread={spread} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { alignItems: 'center', justifyContent: 'center' },
  piece: { position: 'absolute', width: 11, height: 5, borderRadius: 2 },
  roundPiece: { width: 6, height: 6, borderRadius: 3 },
});
