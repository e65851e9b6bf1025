import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLockableVault } from '../shared/vaultContext';

/** Lets the open ad show on Home, until the owner touches anything or goes anywhere. */
export function AdWindow({ children }: { children: ReactNode }): ReactNode {
  const { openAd } = useLockableVault();
  const atHome = usePathname() === '/';
  useEffect(() => (atHome ? openAd.reachHome() : openAd.forgo()), [atHome, openAd]);

  function noticeTouch(): boolean {
    openAd.forgo();
    return false;
  }

  return (
    <View
      style={styles.fills}
      onStartShouldSetResponderCapture={noticeTouch}
      {...{ onKeyDownCapture: openAd.forgo }}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fills: { flex: 1 } });
