import { AccessibilityInfo, type HostInstance } from 'react-native';

export function moveNativeScreenReaderFocus(element: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}
