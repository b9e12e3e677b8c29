import { render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { FormContent } from './FormContent';

test('scrolls to the focused input and its label when the keyboard opens', () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, 300),
  });
  render(<FormContent />);

  DeviceEventEmitter.emit('keyboardDidShow', {});

  expect(
    screen.UNSAFE_getByType(ScrollView).instance.scrollTo,
  ).toHaveBeenCalledWith({ y: 252 });
});
