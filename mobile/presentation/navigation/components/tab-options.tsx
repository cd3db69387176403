import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { fontFaces, metrics, palette, typeScale } from '@/constants/theme';
import { Icon } from '@/presentation/theme/components/icon';

type TabIcon = 'restaurant' | 'pricetags' | 'receipt' | 'person' | 'briefcase';

export function tabBarOptions(homeBarHeight: number): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarActiveTintColor: palette.ink,
    tabBarInactiveTintColor: palette.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarHideOnKeyboard: true,
    tabBarLabelStyle: {
      ...typeScale.small,
      fontFamily: fontFaces.medium,
      // Five labels fit a small phone only if each also takes its tab's padding.
      marginHorizontal: -5,
      maxWidth: '120%',
    },
    tabBarStyle: {
      height: metrics.tabBarHeight + homeBarHeight,
      paddingTop: 4,
      borderTopColor: palette.line,
      elevation: 0,
    },
  };
}

export function tabOptions(title: string, icon: TabIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        tone={focused ? 'default' : 'muted'}
      />
    ),
  };
}
