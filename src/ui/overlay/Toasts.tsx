import { useContext, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Entrance } from '../Entrance';
import { useAnnouncement } from '../focus';
import { Text } from '../Text';
import { makeStyles, radius, space, TOUCH_TARGET } from '../theme';
import { Touchable } from '../Touchable';
import { OverlaysContext } from './overlays';

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 10_000;
/** Above the tabs and the add button, or a screen's footer. */
const CLEARANCE = 144;

export function Toasts(): ReactNode {
  const styles = useStyles();
  const overlays = useContext(OverlaysContext);
  const toast = useStore(overlays, (state) => state.toast);
  const bottom = useSafeAreaInsets().bottom + CLEARANCE;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const shownMs = toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS;
    const timer = setTimeout(() => overlays.setState({ toast: undefined }), shownMs);
    return () => clearTimeout(timer);
  }, [overlays, toast]);

  function act(): unknown {
    overlays.setState({ toast: undefined });
    return toast?.action?.onPress();
  }

  return (
    // Always there: a live region that arrives together with its words is often not spoken.
    <View aria-live="polite" style={[styles.region, { bottom }]}>
      {toast && (
        <Entrance rises key={toast.message} style={styles.toast}>
          <Text color="canvas" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable onPress={act} style={styles.action}>
              <Text color="canvas" weight="bold">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </Entrance>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  region: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    pointerEvents: 'none',
  },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.l,
    borderRadius: radius.button,
  },
}));
