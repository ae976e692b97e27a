import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewInstance } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { isHealthy } from '../../../domain/queue/queueItemState';
import { Button } from '../../components/Button';
import { CredentialHeading } from '../../components/CredentialHeading';
import { getUsernameLabel } from '../../components/credentialLabels';
import { FindingBadges } from '../../components/FindingBadges';
import { ScrollContent } from '../../components/Screen';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/tokens';
import { HealthyNote, SameAccountNote } from './RefreshNotes';
import { RefreshSteps } from './RefreshSteps';

/** One entry's refresh. Mounted again for each entry, so that no state carries over to the next. */
export function RefreshContent({
  item,
  onFinished,
}: {
  item: QueueItem;
  onFinished: () => void;
}): ReactElement {
  const { credential } = item;
  const { credentialActions } = useStores();
  const scrollView = useRef<ScrollViewInstance>(null);
  const opacity = useAnimatedNumber(1, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const isCopied = credential.pendingPassword?.isCopied === true;
  const canKeep = credential.status !== 'done' && !isCopied;
  // After a copy the last step must be in view on return from the site; a replacement starts at the first.
  const scrollToActiveStep = (): void =>
    isCopied ? scrollView.current?.scrollToEnd() : scrollView.current?.scrollTo({ y: 0 });

  async function keepPassword(): Promise<void> {
    if (await credentialActions.keepCredential(credential)) onFinished();
  }

  return (
    <Animated.View style={[styles.content, fadeStyle]}>
      <ScrollContent ref={scrollView} onContentSizeChange={scrollToActiveStep}>
        <CredentialHeading credential={credential} subtitle={getUsernameLabel(credential)} />
        {!isCopied && (
          <View style={styles.badges}>
            <FindingBadges item={item} />
          </View>
        )}
        {canKeep && isHealthy(item) && <HealthyNote onKept={onFinished} />}
        <SameAccountNote credential={credential} />
        <RefreshSteps credential={credential} onMarked={onFinished} />
        {canKeep && (
          <Button
            label="Keep the current password"
            variant="text"
            icon="keep"
            onPress={() => void keepPassword()}
          />
        )}
      </ScrollContent>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  badges: { paddingHorizontal: SPACING.xs },
});
