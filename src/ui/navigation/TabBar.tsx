import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import type { IconName } from '../components/icons';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useColors } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import type { TabParamList } from './routes';

const TABS: { name: keyof TabParamList; icon: IconName }[] = [
  { name: 'Queue', icon: 'queue' },
  { name: 'Generator', icon: 'generator' },
  { name: 'Progress', icon: 'progress' },
  { name: 'Settings', icon: 'settings' },
];

/** Four labels share the screen's width, as in the system's own tab bars. */
const MAX_FONT_SCALE = 1.3;

/** iOS has no trait for the `tab` role, so VoiceOver would announce none. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const selectedRoute = state.routes[state.index];

  function selectTab(name: keyof TabParamList): void {
    // A list scrolls to its top on this event when its tab is already selected.
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find((route) => route.name === name)?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <Animated.View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.divider, paddingBottom: insets.bottom },
        descriptors[selectedRoute?.key ?? '']?.options.tabBarStyle,
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = selectedRoute?.name === name;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, { backgroundColor: isSelected ? colors.accentTint : colors.card }]}
            >
              <Icon name={icon} color={color} size={22} />
            </View>
            <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={1}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  indicator: { width: 56, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
});
