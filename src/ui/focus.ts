import { useEffect, type RefObject } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  type TextInputProps,
  type View,
  type ViewProps,
} from 'react-native';

/** Props that put a view out of reach of touch, keyboard and screen reader. */
export function outOfReach(covered: boolean): ViewProps {
  return { 'aria-hidden': covered, pointerEvents: covered ? 'none' : 'auto', collapsable: false };
}

/** Props that give a control the keys that its role promises. A phone does that by itself. */
export function roleKeys(_role: ViewProps['role']): ViewProps {
  return {};
}

/** Props that select an input's text when it gains focus. Takes the input's own focus handler. */
export function getSelectOnFocusProps(onFocus: TextInputProps['onFocus']): TextInputProps {
  return { selectTextOnFocus: true, onFocus };
}

/** Moves focus into a view that has just opened. */
export function useFocusWithin(view: RefObject<View | null>): void {
  useEffect(() => {
    if (view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
  }, [view]);
}

/** Android's Back, or Escape. Without a handler the key keeps its usual meaning. */
export function useDismissKey(dismiss: (() => void) | undefined): void {
  useEffect(() => {
    if (!dismiss) return undefined;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => listening.remove();
  }, [dismiss]);
}

/** Speaks a live region's words on iOS, which has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Tells a screen reader which voice to use. On a phone it follows the system. */
export function declareLanguage(_language: string): void {}

/** Gives focus to a screen as it comes into view. A phone's navigation does that by itself. */
export function useScreenFocus(_screen: RefObject<View | null>): void {}
