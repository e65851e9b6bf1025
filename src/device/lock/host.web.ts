import type { LockHostPorts } from '@/model/ports/lock';

export const host: LockHostPorts = {
  onPadKey(listener) {
    let tabbed = false;
    function hear(event: KeyboardEvent): void {
      if (event.key === 'Tab') tabbed = true;
      const shortcut = event.ctrlKey || event.metaKey || event.altKey;
      // After Tab, Enter belongs to the button that has the focus.
      const forPad = event.key === 'Enter' ? !tabbed : /^(\d|Backspace)$/.test(event.key);
      if (shortcut || !forPad) return;
      tabbed = false;
      event.preventDefault();
      event.stopPropagation();
      listener(event.key);
    }
    document.addEventListener('keydown', hear, true);
    return () => document.removeEventListener('keydown', hear, true);
  },
};
