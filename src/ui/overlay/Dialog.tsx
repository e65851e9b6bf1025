import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { space } from '../theme';
import { Overlay } from './Overlay';
import { Panel } from './Panel';

interface DialogProps {
  title: string;
  message?: string;
  onClose(): void;
  /** Buttons, one under another, the main one first. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** A short question in the middle of the window. It is open while it is mounted. */
export function Dialog(dialog: DialogProps): ReactNode {
  return (
    <Overlay label={dialog.title} onClose={dialog.onClose}>
      <DialogPanel {...dialog} />
    </Overlay>
  );
}

export function DialogPanel({
  title,
  message,
  onClose,
  actions,
  children,
}: DialogProps): ReactNode {
  return (
    <Panel width={400} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        <Text variant="heading" level={1}>
          {title}
        </Text>
        {!!message && <Text color="muted">{message}</Text>}
        {children}
        {!!actions && <View style={styles.actions}>{actions}</View>}
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.m, padding: space.xl },
  actions: { gap: space.s, marginTop: space.s },
});
