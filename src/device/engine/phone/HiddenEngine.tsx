import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import EnginePage from './EnginePage';
import { closeWebView, webViewStore } from './webView';

// Expo's own answer to a lost process is to reload, which would leave its jobs waiting.
const dom = { onContentProcessDidTerminate: closeWebView, onRenderProcessGone: closeWebView };

export function HiddenEngine(): ReactElement | null {
  const { connection, life } = useStore(webViewStore);
  if (!connection) return null;
  return (
    <View aria-hidden style={styles.hidden}>
      <EnginePage key={life} {...connection.calls} dom={dom} />
    </View>
  );
}

const styles = StyleSheet.create({
  // It keeps a size and a place in the window, since iOS suspends a web view that has left it.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
