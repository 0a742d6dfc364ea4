import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useFocusedInputScroll } from './use-focused-input-scroll';

const INPUT = { top: 400, height: 120 };

/** Returns the `scrollTo` mock of a scroll view that was resized while `INPUT` had the focus. */
function resizeScrollView({ height, isKeyboardVisible = true }) {
  KeyboardController.isVisible.mockReturnValue(isKeyboardVisible);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, INPUT.top, 320, INPUT.height),
  });
  const { ref, onLayout } = renderHook(useFocusedInputScroll).result.current;
  ref.current = { scrollTo: jest.fn() };
  onLayout({ nativeEvent: { layout: { height } } });
  return ref.current.scrollTo;
}

it('scrolls the input and the line below it above the keyboard', () => {
  expect(resizeScrollView({ height: 300 })).toHaveBeenCalledWith({ y: 252, animated: false });
});

it('shows the top of an input that is taller than the scroll view', () => {
  expect(resizeScrollView({ height: 100 })).toHaveBeenCalledWith({ y: INPUT.top, animated: false });
});

it('does not scroll without a keyboard', () => {
  expect(resizeScrollView({ height: 300, isKeyboardVisible: false })).not.toHaveBeenCalled();
});
