import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useIsContentHidden } from './useStores';

/** A reveal toggle that masks again when the user leaves the screen or the app. */
export function useRevealState(): { isRevealed: boolean; toggleReveal: () => void } {
  const [isRevealed, setIsRevealed] = useState(false);
  const isFocused = useIsFocused();
  const isContentHidden = useIsContentHidden();
  if (isRevealed && (!isFocused || isContentHidden)) setIsRevealed(false);
  return { isRevealed, toggleReveal: () => setIsRevealed(!isRevealed) };
}
