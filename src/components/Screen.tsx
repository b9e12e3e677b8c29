import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './Footer';
import { ScrollContent } from './ScrollContent';

export interface ScreenProps extends PropsWithChildren {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** When false, `children` fill the frame with no margin and do their own scrolling. */
  scrollable?: boolean;
  /** The tab bar covers the bottom safe area, so the screen does not. */
  hasTabBar?: boolean;
  /** A change remounts the content and resets its scroll position. */
  contentKey?: string;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** The frame of a screen: safe areas, margins, scrolling and keyboard avoidance. */
export const Screen = ({
  header,
  footer,
  scrollable = true,
  hasTabBar = false,
  contentKey,
  refreshControl,
  children,
}: ScreenProps) => {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
      }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!hasTabBar}
        style={{ flex: 1 }}
      >
        {header}
        {scrollable ? (
          <ScrollContent key={contentKey} refreshControl={refreshControl}>
            {children}
          </ScrollContent>
        ) : (
          <View key={contentKey} className="flex-1">
            {children}
          </View>
        )}
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
};
