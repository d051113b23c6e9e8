import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { AppText } from '../components/AppText';
import { useTheme } from '../theme/ThemeProvider';

const ICON_SIZE = 20;

/** VoiceOver announces no trait for the `tab` role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const isFocused = index === state.index;
        const color = isFocused ? 'highlight' : 'textTertiary';

        function selectTab(): void {
          // The tab's stack listens for this event to return to its first screen.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isFocused) {
            navigation.navigate(route.name);
          }
        }

        return (
          <Pressable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isFocused}
            testID={route.name}
            onPress={selectTab}
            className="min-w-[18%] grow items-center gap-0.5 pb-2 pt-1.5 active:opacity-60"
          >
            <View
              className={`h-7 w-[52px] items-center justify-center overflow-hidden rounded-full ${isFocused ? 'bg-highlightSurface' : 'bg-surface'}`}
            >
              {tabBarIcon?.({ focused: isFocused, color: colors[color], size: ICON_SIZE })}
            </View>
            <AppText variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {title}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
