import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { errorMessage, t } from '@/language';
import type { OutgoingFile } from '@/model/ports/sharing';
import { Button, Notice, space, Text, useToast } from '@/ui';
import { useGrace } from '../gate/useGrace';
import { useDevice } from '../shared/vaultContext';

interface DepartureProps {
  /** What the owner confirms by pressing the button, a sentence to a line. */
  warnings: (string | false)[];
  confirmLabel: string;
  /** The button waits, as for a PDF whose sheets are still being counted. */
  disabled?: boolean;
  scrollEnabled?: boolean;
  prepare(): OutgoingFile[] | Promise<OutgoingFile[]>;
  /** Called unless the owner is known to have cancelled. */
  onShared(): void;
  /** Shows what will leave. */
  children: ReactNode;
}

/** The last look at what leaves the vault, above the button that lets it go. */
export function Departure({
  warnings,
  confirmLabel,
  disabled,
  scrollEnabled,
  prepare,
  onShared,
  children,
}: DepartureProps): ReactNode {
  const device = useDevice();
  const withGrace = useGrace();
  const toast = useToast();
  const [error, setError] = useState<unknown>();
  const onShow = useRef(false);
  useEffect(() => {
    onShow.current = true;
    return () => {
      onShow.current = false;
    };
  }, []);

  async function share(): Promise<void> {
    setError(undefined);
    const files = await prepare();
    // The owner closed the screen, or the vault locked, while the copy was being made.
    if (!onShow.current) return;
    const outcome = await withGrace(() => device.share(files));
    if (outcome === 'downloading') toast(t('detail.share.downloading'));
    if (outcome !== 'cancelled' && onShow.current) onShared();
  }

  return (
    <>
      <ScrollView
        scrollEnabled={scrollEnabled}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        {children}
        <Text variant="label" color="muted" align="center">
          {warnings.filter(Boolean).join('\n')}
        </Text>
      </ScrollView>
      <View style={styles.footer}>
        {!!error && <Notice tone="expired" message={errorMessage(error)} />}
        <Button
          kind="accent"
          icon={Share}
          label={confirmLabel}
          disabled={disabled}
          onPress={() => share().catch(setError)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.m, paddingHorizontal: space.l },
  footer: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
});
