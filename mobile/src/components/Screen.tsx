import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FailedWriteBanner } from './FailedWriteBanner';
import { Header, type HeaderProps } from './Header';

const HEADER_MARGIN = 8;

interface ScreenProps extends HeaderProps {
  /** Actions pinned above the keyboard, the tab bar or the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every full screen: safe areas, header, keyboard avoidance and a pinned footer. */
export function Screen({ footer, children, ...headerProps }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(TabBarLayoutContext) !== undefined;

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top + HEADER_MARGIN,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Header {...headerProps} />
        <FailedWriteBanner />
        <View className="flex-1">{children}</View>
        {Boolean(footer) && <View className="gap-2 px-4 py-3">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
