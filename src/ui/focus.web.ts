import './focus.css';
import {
  useEffect,
  useState,
  type FocusEventHandler,
  type HTMLAttributes,
  type KeyboardEvent as ReactKeyboardEvent,
  type RefObject,
} from 'react';

const CHOICE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];
const ARROW_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

export function outOfReach(covered: boolean): HTMLAttributes<HTMLElement> {
  return covered ? { inert: true, 'aria-hidden': true } : {};
}

/** react-native-web answers Space on buttons alone, and arrows nowhere. */
export function roleKeys(role: string): HTMLAttributes<HTMLElement> {
  return CHOICE_ROLES.includes(role) ? { onKeyDown: answerChoiceKey } : {};
}

function answerChoiceKey(event: ReactKeyboardEvent<HTMLElement>): void {
  const choice = event.currentTarget;
  const step = ARROW_STEPS[event.key];
  const group = choice.closest('[role=radiogroup], [role=tablist]');
  if (event.key === ' ') {
    event.preventDefault();
    if (!event.repeat) choice.click();
  } else if (step && group) {
    event.preventDefault();
    const choices = [...group.querySelectorAll<HTMLElement>('[role=radio], [role=tab]')];
    const next = choices.at((choices.indexOf(choice) + step) % choices.length);
    next?.focus();
    next?.click();
  }
}

/**
 * react-native-web's `selectTextOnFocus` selects in a timer. On a busy page the timer can fire after
 * the first keystroke, and the second keystroke then replaces the first.
 */
export function getSelectOnFocusProps(
  onFocus: FocusEventHandler<HTMLInputElement>,
): HTMLAttributes<HTMLInputElement> {
  return {
    onFocus(event) {
      onFocus(event);
      const input = event.currentTarget;
      const valueAtFocus = input.value;
      input.select();
      // Safari drops a selection that is made during the focus event.
      setTimeout(() => {
        if (document.activeElement === input && input.value === valueAtFocus) input.select();
      });
    },
  };
}

export function useFocusWithin(view: RefObject<HTMLElement | null>): void {
  // Read while drawing: once the page behind is inert, the opener has lost its focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    if (!view.current?.contains(document.activeElement))
      view.current?.focus({ preventScroll: true });
    return () => {
      // A dialog that was opened from this one goes a render later, and until then the page is inert.
      if (opener instanceof HTMLElement)
        queueMicrotask(() => opener.focus({ preventScroll: true }));
    };
  }, [view, opener]);
}

/** As with Android's Back, only the latest listener hears the key. */
const listeners = new Set<unknown>();

export function useDismissKey(dismiss: (() => void) | undefined): void {
  useEffect(() => {
    if (!dismiss) return undefined;
    const answer = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && !event.isComposing && [...listeners].at(-1) === answer)
        dismiss();
    };
    listeners.add(answer);
    // Captured, because a text field stops its keys from bubbling.
    document.addEventListener('keydown', answer, true);
    return () => {
      listeners.delete(answer);
      document.removeEventListener('keydown', answer, true);
    };
  }, [dismiss]);
}

/** A browser speaks live regions by itself. */
export function useAnnouncement(_message: string | undefined): void {}

export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}

/** A new screen starts at its title, and Back returns to the control that led away. */
export function useScreenFocus(screen: RefObject<HTMLElement | null>): void {
  useEffect(() => {
    const root = screen.current;
    if (!root) return undefined;
    let shown = false;
    let last: HTMLElement | undefined;
    const remember = (event: FocusEvent): void => {
      last = event.target as HTMLElement;
    };
    // A screen that the stack has covered has no size.
    const sizes = new ResizeObserver(() => {
      const arrived = !shown && root.offsetWidth > 0;
      shown = root.offsetWidth > 0;
      if (!arrived || root.contains(document.activeElement) || focusIsInUse()) return;
      const title = root.querySelector('h1');
      if (title) title.tabIndex = -1;
      (last?.isConnected ? last : title)?.focus({ preventScroll: true });
    });
    sizes.observe(root);
    root.addEventListener('focusin', remember);
    return () => {
      sizes.disconnect();
      root.removeEventListener('focusin', remember);
    };
  }, [screen]);
}

function focusIsInUse(): boolean {
  const holder = document.activeElement;
  return !!holder && holder.clientWidth > 0 && holder.matches('input, textarea, [role=tab]');
}
