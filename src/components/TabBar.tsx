import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, View } from 'react-native';

import { useFullScreenStore } from '@/stores/full-screen.store';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TABS = [
  { routeName: 'index', label: 'Home', icon: 'home-variant' },
  { routeName: 'passages', label: 'Passages', icon: 'image-multiple' },
  { routeName: 'replay', label: 'Replay', icon: 'history' },
  { routeName: 'my-camera', label: 'My Camera', icon: 'cctv' },
  { routeName: 'settings', label: 'Settings', icon: 'tune-variant' },
] as const;

/** iOS derives no trait from `tab`. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const isFullScreen = useFullScreenStore((store) => store.isFullScreen);
  if (isFullScreen) return null;

  return (
    <View
      role="tablist"
      className="flex-row bg-surface px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? 'accent' : 'muted';
        const selectTab = () => {
          // A list that uses `useScrollToTop` listens for this event.
          navigation.emit({
            type: 'tabPress',
            target: route?.key,
            canPreventDefault: true,
          });
          if (!isSelected) navigation.navigate(routeName);
        };
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            onPress={selectTab}
            className="min-h-14 flex-1 items-center justify-center gap-0.5 pb-1 pt-2"
          >
            <Icon name={icon} size={26} color={color} />
            <Text
              variant="tab"
              weight={isSelected ? 'bold' : 'medium'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};
