import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { useBackHandler } from './use-back-handler';

// Both presets get Android's implementation, because that of iOS does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

function renderBackHandler(initialIsActive: boolean) {
  const onBack = jest.fn();
  const { rerender } = renderHook((isActive) => useBackHandler(isActive, onBack), {
    initialProps: initialIsActive,
  });
  return { onBack, setIsActive: rerender };
}

function pressBack() {
  DeviceEventEmitter.emit('hardwareBackPress');
}

it('calls only the handler that became active last', () => {
  const upperLayer = renderBackHandler(false);
  const lowerLayer = renderBackHandler(true);
  upperLayer.setIsActive(true);

  pressBack();

  expect([upperLayer, lowerLayer].map(({ onBack }) => onBack.mock.calls.length)).toEqual([1, 0]);
});

it('does not call a handler that is no longer active', () => {
  const { onBack, setIsActive } = renderBackHandler(true);
  setIsActive(false);

  pressBack();

  expect(onBack).not.toHaveBeenCalled();
});
