import type { Haptics } from '../../src/ports';

type HapticEffect = 'lightImpact' | 'success';

export interface FakeHaptics extends Haptics {
  getPlayedEffects(): HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];

  return {
    playLightImpact() {
      playedEffects.push('lightImpact');
    },
    playSuccess() {
      playedEffects.push('success');
    },
    getPlayedEffects: () => [...playedEffects],
  };
}
