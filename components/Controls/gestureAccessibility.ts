import type {ViewProps} from 'react-native';

/** Offers a gesture to screen readers as a named action and as the double tap. */
export function getGestureAccessibilityProps(label: string, runAction: () => void): ViewProps {
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: [{name: 'activate', label}],
    onAccessibilityAction: () => runAction(),
    // VoiceOver's double tap does not run the `activate` action.
    onAccessibilityTap: () => runAction(),
  };
}
