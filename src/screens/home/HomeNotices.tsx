import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/ui';
import { BackupNotices } from '../backup/BackupNotices';
import { BrowserNotices } from '../browser/BrowserNotices';
import { DraftNotice } from '../editor/DraftNotice';
import { ReminderNotices } from '../reminders/ReminderNotices';
import { DamagedNotice } from './DamagedNotice';
import { SamplesNotice } from './SamplesNotice';

/** Quiet lines above the list. Each draws nothing while it has nothing to say. */
export function HomeNotices(): ReactNode {
  return (
    <View style={styles.lines}>
      <DamagedNotice />
      <ReminderNotices />
      <BackupNotices />
      <DraftNotice />
      <SamplesNotice />
      <BrowserNotices />
      {/* Makes the gap follow the last line too, and leaves none where there is no line. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.s } });
