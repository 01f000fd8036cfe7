import { AccessibilityInfo, type Text, type ViewProps } from 'react-native';

export const announce = (message: string): void => AccessibilityInfo.announceForAccessibility(message);

export const moveFocusTo = (title: Text): void => AccessibilityInfo.sendAccessibilityEvent(title, 'focus');

/** Props for a screen that may be covered by another. A phone's navigator already sees to that. */
export const useInertWhenCovered = (): ViewProps | undefined => undefined;

/** Props that let the space bar work a control. A phone's keyboard support already does. */
export const onSpaceBar = (_press: () => void): ViewProps => ({});
