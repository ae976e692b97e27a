import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewInstance } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { Button } from '../../components/Button';
import { CredentialHeading } from '../../features/CredentialHeading';
import { getUsernameLabel } from '../../features/credentialLabels';
import { FindingBadges } from '../../features/FindingBadges';
import { ScrollContent } from '../../features/Screen';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { SPACING } from '../../theme/tokens';
import { RefreshSteps } from './RefreshSteps';

interface Props {
  item: QueueItem;
  onKeep: () => void;
  onFinished: () => void;
}

/** One entry's refresh. Mounted again for each entry, so that no state carries over to the next. */
export function RefreshContent({ item, onKeep, onFinished }: Props): ReactElement {
  const { credential } = item;

  const scrollView = useRef<ScrollViewInstance>(null);
  const opacity = useAnimatedNumber(1, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const isCopied = credential.pendingPassword?.isCopied === true;
  const canKeep = item.status !== 'done' && !isCopied;
  const isScrolledToLastStep = useRef(false);

  /** After a copy, the last step must be in view on return from the site. A replacement starts at the first. */
  function scrollToActiveStep(): void {
    if (isScrolledToLastStep.current === isCopied) return;
    isScrolledToLastStep.current = isCopied;
    if (isCopied) scrollView.current?.scrollToEnd();
    else scrollView.current?.scrollTo({ y: 0 });
  }

  return (
    <Animated.View style={[styles.content, fadeStyle]}>
      <ScrollContent ref={scrollView} onContentSizeChange={scrollToActiveStep}>
        <CredentialHeading item={item} subtitle={getUsernameLabel(item.login)} />
        {!isCopied && (
          <View style={styles.badges}>
            <FindingBadges item={item} />
          </View>
        )}
        <RefreshSteps credential={credential} onMarked={onFinished} />
        {canKeep && <Button label="Keep the current password" variant="text" icon="keep" onPress={onKeep} />}
      </ScrollContent>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  badges: { paddingHorizontal: SPACING.xs },
});
