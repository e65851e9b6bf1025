import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, outOfReach, useLayout } from '@/ui';
import { TabList } from './TabList';

export function TabScreens(): ReactNode {
  const styles = useStyles();
  return (
    <Tabs
      tabBar={() => <TabBar />}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      screenOptions={{ headerShown: false, sceneStyle: styles.scene }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}

function TabBar(): ReactNode {
  const styles = useStyles();
  const { right, bottom, left } = useSafeAreaInsets();
  if (useLayout() !== 'tabs') return null;
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}
    >
      <TabList />
    </View>
  );
}

function Scene({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const aboveBar = useLayout() === 'tabs';
  const outer = useSafeAreaInsets();
  const insets = useMemo(() => (aboveBar ? { ...outer, bottom: 0 } : outer), [aboveBar, outer]);
  return (
    // In a browser the other tabs are only covered, and the Tab key would still reach them.
    <View {...outOfReach(!useIsFocused())} style={styles.scene}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  scene: { flex: 1, backgroundColor: colors.canvas },
  bar: { borderTopWidth: 1, borderColor: colors.fill, backgroundColor: colors.surface },
}));
