import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Entrance } from '../Entrance';
import { makeStyles, radius, space } from '../theme';

interface PanelProps {
  /** Its greatest width in the middle of the window. Without one it stands on the bottom edge. */
  width?: number;
  onClose(): void;
  children: ReactNode;
}

/** The ground of a dialog or a sheet, over a scrim that closes it. */
export function Panel({ width, onClose, children }: PanelProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const place = width
    ? [styles.floating, { maxWidth: width, marginBottom: bottom + space.l }]
    : [styles.standing, { paddingRight: right, paddingBottom: bottom, paddingLeft: left }];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.window, { justifyContent: width ? 'center' : 'flex-end' }]}
    >
      <Entrance aria-hidden style={StyleSheet.absoluteFill}>
        <Pressable tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
      </Entrance>
      <Entrance rises style={[styles.panel, { marginTop: top + space.l }, place]}>
        {children}
      </Entrance>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, alignItems: 'center' },
  scrim: { flex: 1, backgroundColor: colors.scrim, cursor: 'auto' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.canvas,
    borderColor: colors.fill,
  },
  floating: { width: '90%', borderRadius: radius.sheet, borderWidth: 1 },
  standing: {
    width: '100%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
  },
}));
