import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/language';
import { expiringSoon } from '@/model/attention';
import type { Document } from '@/model/document';
import { Button, space, TOUCH_TARGET } from '@/ui';
import { openShare } from '../share/openShare';
import { useToday } from '../shared/vaultContext';

interface MainActionsProps {
  document: Document;
  /** For a header. Otherwise the buttons fill their line. */
  compact?: boolean;
}

/** The filled button is the likely next step: Renew once the date is near, and Share until then. */
export function MainActions({ document, compact }: MainActionsProps): ReactNode {
  const { id, expiryDate, pages } = document;
  const due = expiringSoon([{ ...document, snoozedUntil: undefined }], useToday()).length > 0;
  const style = [styles.button, compact && styles.compact];
  return (
    <View style={styles.buttons}>
      {!!expiryDate && (
        <Button
          kind={due ? 'accent' : 'quiet'}
          icon={RefreshCw}
          label={t('reminders.renew')}
          onPress={() => router.navigate(`/renew/${id}`)}
          style={[style, due && styles.leading]}
        />
      )}
      <Button
        kind={due || pages.length === 0 ? 'quiet' : 'accent'}
        icon={Share}
        label={t('common.share')}
        onPress={() => openShare([id])}
        style={style}
      />
      <Button
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => router.navigate(`/edit/${id}`)}
        style={style}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: space.s },
  button: { flexGrow: 1, paddingHorizontal: space.m },
  compact: { minHeight: TOUCH_TARGET },
  leading: { flexGrow: 4 },
});
