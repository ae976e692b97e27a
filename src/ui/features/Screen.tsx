import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '../components/useIsNarrowLayout';
import { useColors } from '../theme/colors';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { NoticeBar } from './NoticeBar';

interface FrameProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
}

/** With large text, a footer could fill a small screen, so it has a maximum height and scrolls. */
function Footer({ hasBottomInset, children }: PropsWithChildren<{ hasBottomInset: boolean }>): ReactElement {
  const content = <View style={[styles.footer, hasBottomInset && styles.footerAboveInset]}>{children}</View>;
  return useHasLargeText() ? (
    <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} style={styles.limitedFooter}>
      {content}
    </ScrollView>
  ) : (
    content
  );
}

/** Safe areas and keyboard avoidance. Needs no navigator, so the start-up screens use it too. */
export function ScreenFrame({ header, footer, children }: PropsWithChildren<FrameProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const hasBottomInset = !hasTabBar && insets.bottom > 0;
  const padding = {
    paddingTop: Math.max(insets.top, SPACING.sm),
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: useColors().background }]}
    >
      <View style={[styles.frame, padding]}>
        {header}
        {children}
        {!!footer && <Footer hasBottomInset={hasBottomInset}>{footer}</Footer>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen of the navigator. Its child is a `ScrollContent` or a list. */
export function Screen({ children, ...frameProps }: PropsWithChildren<FrameProps>): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      <View style={styles.fill}>{children}</View>
      <NoticeBar />
    </ScreenFrame>
  );
}

interface ScrollContentProps extends Pick<ScrollViewProps, 'onContentSizeChange'> {
  isCentered?: boolean;
  ref?: Ref<ScrollViewInstance>;
}

export function ScrollContent({
  isCentered,
  ...scrollProps
}: PropsWithChildren<ScrollContentProps>): ReactElement {
  return (
    <ScrollView
      {...SCROLL_PROPS}
      {...scrollProps}
      contentContainerStyle={[styles.content, styles.spaced, isCentered && styles.centered]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  spaced: { gap: SPACING.md },
  centered: { justifyContent: 'center' },
  limitedFooter: { flexGrow: 0, maxHeight: '45%' },
  footerAboveInset: { paddingBottom: SPACING.xs },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});

/** The margins and keyboard behaviour of every scrolling area. `tabIndex` lets a hardware keyboard scroll it. */
export const SCROLL_PROPS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
  tabIndex: 0,
} as const;
