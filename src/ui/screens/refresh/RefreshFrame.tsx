import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnimatedNumber } from '../../components/useAnimatedNumber';
import { CredentialHeading } from '../../features/CredentialHeading';
import { describeAccount } from '../../features/credentialLabels';
import { Screen } from '../../features/Screen';
import { useStores, useVaultState } from '../../hooks/useStores';
import { useColors } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { describePosition } from './refreshMessages';
import type { RefreshFlow, RefreshNavigation } from './useRefreshFlow';

/** What stays on screen must leave room for the steps. */
const MAX_PINNED_FONT_SCALE = 1.4;

export function RefreshHeader({ credentialId }: { credentialId?: string }): ReactElement {
  const navigation = useNavigation<RefreshNavigation>();
  const isOpenedFromList = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'CredentialList' || name === 'Plan'),
  );
  return (
    <Row isSpread style={styles.header}>
      <Touchable
        onPress={() =>
          isOpenedFromList ? navigation.goBack() : navigation.popTo('Tabs', { screen: 'Queue' })
        }
        style={[styles.backButton, { backgroundColor: useColors().card }]}
      >
        <Icon name="back" color="accent" />
        <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {isOpenedFromList ? 'Back' : 'Back to queue'}
        </Text>
      </Touchable>
      {credentialId !== undefined && (
        <IconButton
          icon="info"
          label="Details"
          background="card"
          onPress={() => navigation.navigate('Detail', { credentialId })}
        />
      )}
    </Row>
  );
}

function Heading({ flow: { item, listIds } }: { flow: RefreshFlow }): ReactElement {
  const plan = useVaultState((state) => state.plan);
  return (
    <CredentialHeading
      item={item}
      overline={describePosition(item.credential.id, plan, listIds)}
      subtitle={describeAccount(item)}
    />
  );
}

function useIsHeadingPinned(): boolean {
  return useWindowDimensions().fontScale <= MAX_PINNED_FONT_SCALE;
}

/** The first child of a frame's scrolling content. Holds the heading when the text is too large to pin it. */
export function ScrollingHeading({ flow }: { flow: RefreshFlow }): ReactElement | null {
  return useIsHeadingPinned() ? null : <Heading flow={flow} />;
}

export function SkipButton({ flow: { item, finishRefresh } }: { flow: RefreshFlow }): ReactElement | null {
  const { credentialActions } = useStores();
  if (item.status === 'done') return null;
  return (
    <Button
      label="Skip for now"
      variant="text"
      isFlexible
      onPress={() =>
        void finishRefresh(() => credentialActions.skipCredentials([item]), `${item.displayName} skipped`)
      }
    />
  );
}

export function RefreshFrame({
  flow,
  footer,
  children,
}: PropsWithChildren<{ flow: RefreshFlow; footer?: ReactNode }>): ReactElement {
  const opacity = useAnimatedNumber(1, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Screen header={<RefreshHeader credentialId={flow.item.credential.id} />} footer={footer}>
      <Animated.View style={[styles.content, flow.isFinishing && styles.inert, fadeStyle]}>
        {useIsHeadingPinned() && (
          <View style={styles.heading}>
            <Heading flow={flow} />
          </View>
        )}
        {children}
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  backButton: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.capsule,
  },
  content: { flex: 1 },
  inert: { pointerEvents: 'none' },
  heading: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
