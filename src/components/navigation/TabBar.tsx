import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { GlowDisc } from '@/components/ui/GlowDisc';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';

type Tab = { routeName: string; title: string; icon: IconName; isRaised?: boolean };

const TABS: Tab[] = [
  { routeName: 'index', title: 'Today', icon: 'sunny' },
  { routeName: 'cv', title: 'CV', icon: 'document-text' },
  { routeName: 'coach', title: 'Coach', icon: 'mic', isRaised: true },
  { routeName: 'matches', title: 'Matches', icon: 'briefcase' },
  { routeName: 'tracker', title: 'Tracker', icon: 'albums' },
];

const RAISED_BUTTON_SIZE = 58;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const currentRouteName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <BlurView
        tint="dark"
        intensity={30}
        style={[styles.background, { height: sizes.tabBar + insets.bottom }]}
      >
        <View style={styles.tint} />
      </BlurView>
      {TABS.map(({ routeName, title, icon, isRaised }) => {
        const isSelected = routeName === currentRouteName;
        const tone = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            {isRaised ? (
              <GlowDisc size={RAISED_BUTTON_SIZE}>
                <Icon name={icon} size={26} />
              </GlowDisc>
            ) : (
              <Icon name={icon} size={24} tone={tone} />
            )}
            <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bar's frame includes the raised button, because Android ignores touches outside a parent's frame.
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  background: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tint: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.tabBar },
  tab: {
    flex: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: spacing.sm,
  },
});
