import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/language';
import {
  Button,
  Dialog,
  IconButton,
  radius,
  LiveText,
  TextField,
  TOUCH_TARGET,
  Touchable,
} from '@/ui';
import type { Leafing } from './useLeafing';

/** Up to this many sheets, leafing is quicker than typing a number. */
const FEW_SHEETS = 5;

type Place = Pick<Leafing, 'sheets' | 'index' | 'counted' | 'goTo'>;

/** "2 of 12" */
export function SheetCount({ sheets, index, counted }: Place): ReactNode {
  const place = { number: index + 1, total: sheets.length };
  return (
    <LiveText variant="label" weight="semibold" color="muted" style={styles.count}>
      {t(counted ? 'detail.viewer.place' : 'detail.viewer.placeSoFar', place)}
    </LiveText>
  );
}

export function Pager(place: Place): ReactNode {
  const { sheets, index, goTo } = place;
  const [asking, setAsking] = useState(false);
  if (sheets.length < 2) return null;

  const step = (by: number): { disabled: boolean; color: 'accent' | 'muted'; onPress(): void } => ({
    disabled: !sheets[index + by],
    color: sheets[index + by] ? 'accent' : 'muted',
    onPress: () => goTo(index + by),
  });
  return (
    <View style={styles.pager}>
      <IconButton icon={ChevronLeft} label={t('detail.viewer.previous')} {...step(-1)} />
      {sheets.length > FEW_SHEETS ? (
        <Touchable onPress={() => setAsking(true)} style={styles.jump}>
          <SheetCount {...place} />
        </Touchable>
      ) : (
        <SheetCount {...place} />
      )}
      <IconButton icon={ChevronRight} label={t('detail.viewer.next')} {...step(1)} />
      {asking && <GoToPage {...place} onClose={() => setAsking(false)} />}
    </View>
  );
}

function GoToPage({ sheets, goTo, onClose }: Place & { onClose(): void }): ReactNode {
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const range = t('detail.viewer.range', { total: sheets.length });

  function go(): void {
    const index = Number(typed) - 1;
    if (!sheets[index]) return setRefused(true);
    goTo(index);
    onClose();
  }

  return (
    <Dialog
      title={t('detail.viewer.goToPage')}
      onClose={onClose}
      actions={
        <>
          <Button kind="accent" label={t('detail.viewer.go')} onPress={go} />
          <Button label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <TextField
        label={t('detail.viewer.pageNumber')}
        hint={range}
        error={refused ? range : undefined}
        onChangeText={setTyped}
        onSubmitEditing={go}
        inputMode="numeric"
        autoFocus
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  count: { fontVariant: ['tabular-nums'] },
  jump: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
  },
});
