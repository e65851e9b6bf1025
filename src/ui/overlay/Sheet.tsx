import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Header } from '../Header';
import { useLayout } from '../layout';
import { space } from '../theme';
import { Overlay } from './Overlay';
import { Panel } from './Panel';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays in view while the body scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Rises from the bottom of a phone, and floats in a wide window. It is open while it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const width = useLayout() === 'tabs' ? undefined : 480;
  return (
    <Overlay label={title} onClose={onClose}>
      <Panel width={width} onClose={onClose}>
        <Header title={title} leave="close" onLeave={onClose} />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </Panel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.m, padding: space.l, paddingTop: space.xs },
  footer: { gap: space.s, padding: space.l, paddingTop: 0 },
});
