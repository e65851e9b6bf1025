import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoticeQueue, space } from '@/ui';
import { BackupNotices } from '../backup/BackupNotices';
import { BrowserNotices } from '../browser/BrowserNotices';
import { DraftNotice } from '../editor/DraftNotice';
import { ReminderNotices } from '../reminders/ReminderNotices';
import { useSnapshot } from '../shared/vaultContext';
import { DamagedNotice } from './DamagedNotice';
import { SamplesNotice } from './SamplesNotice';

/** Quiet lines above the list. Each draws nothing while it has nothing to say. */
export function HomeNotices(): ReactNode {
  const onlySamples = useSnapshot(({ documents }) => documents.every(({ sample }) => sample));
  return (
    <View style={styles.lines}>
      <DamagedNotice />
      <NoticeQueue>
        <ReminderNotices />
        <DraftNotice />
        {/* Samples need no protecting, so their line stands in for the next two. */}
        {onlySamples && <SamplesNotice />}
        <BrowserNotices />
        <BackupNotices />
      </NoticeQueue>
      {!onlySamples && <SamplesNotice />}
      {/* Makes the gap follow the last line too, and leaves none where there is no line. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.s } });
