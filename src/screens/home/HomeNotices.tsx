import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoticeQueue, space } from '@/ui';
import { BackupNotices } from '../backup/BackupNotices';
import { StorageNotice } from '../browser/StorageNotice';
import { UpdateNotice } from '../browser/UpdateNotice';
import { DraftNotice } from '../editor/DraftNotice';
import { ReminderNotices } from '../reminders/ReminderNotices';
import { useDevice, useSnapshot } from '../shared/vaultContext';
import { DamagedNotice } from './DamagedNotice';
import { SamplesNotice } from './SamplesNotice';

/** Quiet lines above the list. Each draws nothing while it has nothing to say. */
export const HomeNotices = memo(function HomeNotices(): ReactNode {
  const { browser } = useDevice();
  const onlySamples = useSnapshot(({ documents }) => documents.every(({ sample }) => sample));
  return (
    <View style={styles.lines}>
      <DamagedNotice />
      <NoticeQueue>
        <ReminderNotices />
        {browser && <UpdateNotice browser={browser} />}
        <DraftNotice />
        {/* Samples need no protecting, so their line stands in for the next two. */}
        {onlySamples && <SamplesNotice />}
        {browser && <StorageNotice browser={browser} />}
        <BackupNotices />
      </NoticeQueue>
      {!onlySamples && <SamplesNotice />}
      {/* Makes the gap follow the last line too, and leaves none where there is no line. */}
      <View />
    </View>
  );
});

const styles = StyleSheet.create({ lines: { gap: space.s } });
