import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { useFullScreenStore } from '@/stores/full-screen.store';
import { seedCamera } from '@/testing/stores';

import { TabsLayout } from './TabsLayout';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const EmptyScreen = () => null;

const renderTabs = () =>
  renderRouter({
    welcome: EmptyScreen,
    '(tabs)/_layout': TabsLayout,
    '(tabs)/index': EmptyScreen,
    '(tabs)/passages': EmptyScreen,
    '(tabs)/replay': EmptyScreen,
    '(tabs)/my-camera': EmptyScreen,
    '(tabs)/settings': EmptyScreen,
  });

test('redirects to Welcome when no camera is linked', () => {
  renderTabs();

  expect(screen).toHavePathname('/welcome');
});

test('opens and selects the pressed tab', () => {
  seedCamera();
  renderTabs();

  fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'My Camera' }));

  expect(screen).toHavePathname('/my-camera');
  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName(
    'My Camera',
  );
});

test('hides the tab bar in full screen', () => {
  seedCamera();
  renderTabs();

  act(() => useFullScreenStore.setState({ isFullScreen: true }));

  expect(screen.queryAllByRole(TAB_ROLE)).toEqual([]);
});
