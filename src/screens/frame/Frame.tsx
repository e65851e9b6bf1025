import { Stack, usePathname } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useColors, useLayout } from '@/ui';
import { DocumentBrowser } from '../home/DocumentBrowser';
import { useVaultIsEmpty } from '../home/homeState';
import { Rail } from './Rail';

/** The stack of screens, with the rail and the list of documents beside it where they fit. */
export function Frame(): ReactNode {
  const styles = useStyles();
  const { canvas } = useColors();
  const layout = useLayout();
  const outer = useSafeAreaInsets();
  const insets = useMemo(
    () => (layout === 'tabs' ? outer : { ...outer, left: 0 }),
    [layout, outer],
  );

  return (
    <View style={styles.row}>
      {layout !== 'tabs' && <Rail />}
      <SafeAreaInsetsContext value={insets}>
        <View role="main" style={styles.row}>
          {layout === 'panes' && <ListPane />}
          <View style={styles.stack}>
            <Stack
              screenOptions={{
                headerShown: false,
                contentStyle: { backgroundColor: canvas },
                // From iOS 26 a drag anywhere would go back, also one that draws a cover on a page.
                fullScreenGestureEnabled: false,
              }}
            >
              <Stack.Screen name="(tabs)" />
            </Stack>
          </View>
        </View>
      </SafeAreaInsetsContext>
    </View>
  );
}

/** Outside the stack, and hidden rather than removed, so that it keeps its scroll position. */
function ListPane(): ReactNode {
  const styles = useStyles();
  const pathname = usePathname();
  const openId = /^\/document\/(.+)/.exec(pathname)?.[1];
  if (useVaultIsEmpty()) return null;
  return (
    <View style={[styles.list, pathname !== '/' && !openId && styles.hidden]}>
      <DocumentBrowser openId={openId} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1 },
  list: { width: 392, borderRightWidth: 1, borderColor: colors.fill },
  hidden: { display: 'none' },
}));
