import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Emblem, Screen, space, Text, useAnnouncement, type Glyph } from '@/ui';

/** Below this, the PIN pad and its buttons need all the room. */
const ROOMY_HEIGHT = 780;

interface LockScreenProps {
  icon?: Glyph;
  title: string;
  message: string;
  onClose?: () => unknown;
  /** In the top corner, where it stays in view on a small screen. */
  action?: ReactNode;
  children: ReactNode;
}

export function useRoomyWindow(): boolean {
  return useWindowDimensions().height >= ROOMY_HEIGHT;
}

/** The frame of every screen that stands in front of the vault. */
export function LockScreen({
  icon = LockKeyhole,
  title,
  message,
  onClose,
  action,
  children,
}: LockScreenProps): ReactNode {
  const roomy = useRoomyWindow();
  useAnnouncement(title);
  return (
    <Screen leave={onClose && 'close'} onLeave={onClose} actions={action}>
      <View style={styles.column}>
        <View style={styles.words}>
          {roomy && (
            <View style={styles.emblem}>
              <Emblem icon={icon} />
            </View>
          )}
          <Text variant="heading" level={1} align="center" aria-live="polite">
            {title}
          </Text>
          <Text color="muted" align="center">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  words: { gap: space.s, marginBottom: space.s },
  emblem: { alignItems: 'center', marginBottom: space.s },
});
