import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props extends BottomTabBarProps {
  icons: Record<string, IconName>;
}

export function FloatingTabBar({ state, descriptors, navigation, insets, icons }: Props) {
  return (
    <View style={[styles.container, { paddingBottom: insets.bottom + sizes.tabBarInset }]}>
      {/* Hides the strip of scrolling content that would otherwise show below the bar. */}
      <LinearGradient
        colors={[colors.screenTransparent, colors.screen]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accentText' : 'mutedOnTint';
          const { title } = descriptors[route.key].options;

          function selectTab() {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={selectTab}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={icons[route.name]} size="large" color={color} />
              <AppText variant="tab" color={color} allowFontScaling={false} testID="unscaled-text">
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: sizes.tabBarInset,
  },
  bar: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.accentTint,
    boxShadow: shadows.floating,
  },
  // Short labels get equal widths, and the longest label takes the remainder.
  tab: {
    flexGrow: 1,
    minWidth: '18%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.card,
  },
  selectedTab: { backgroundColor: colors.card },
});
