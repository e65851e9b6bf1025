import { useRef, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenFocus } from './focus';
import { Header, type HeaderProps } from './Header';
import { READING_WIDTH } from './layout';
import { makeStyles, space } from './theme';

interface ScreenProps extends HeaderProps {
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  /** When false, the body fills the screen, with no gutters, and scrolls by itself if it must. */
  scrolls?: boolean;
  /** Uses a wide window's whole width. */
  wide?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  footer,
  scrolls = true,
  wide,
  scrollRef,
  children,
  ...header
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const root = useRef<View>(null);
  useScreenFocus(root);
  const column = !wide && styles.column;
  return (
    // Padding on Android too: drawn edge to edge, its window no longer shrinks for the keyboard.
    // The keyboard covers the bottom inset, which would otherwise stand empty above it.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <View
        ref={root}
        style={[
          styles.fills,
          { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
        ]}
      >
        <View style={column}>
          <Header {...header} />
        </View>
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, column]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fills, column]}>{children}</View>
        )}
        {!!footer && <View style={[styles.footer, column]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fills: { flex: 1 },
  column: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  body: { flexGrow: 1, gap: space.m, padding: space.l, paddingTop: space.xs },
  footer: { gap: space.s, paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.m },
}));
