import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { errorMessage, joinFacts, t } from '@/language';
import { hasCode } from '@/model/errors';
import { IconButton, makeStyles, Notice, radius, space, Text, useAnnouncement } from '@/ui';
import { useDevice } from '../../shared/vaultContext';
import type { Intake } from './useIntake';

/** Why a source gave nothing, and which files were refused. */
export function IntakeNotices({ intake }: { intake: Intake }): ReactNode {
  return (
    <>
      {intake.failure !== undefined && <SourceFailure {...intake} />}
      {intake.refused.length > 0 && <Refusals {...intake} />}
    </>
  );
}

function SourceFailure({ failure, setFailure }: Intake): ReactNode {
  const { openSystemSettings } = useDevice();
  const forget = (): void => setFailure(undefined);
  const denied = hasCode(failure, 'camera-denied') || hasCode(failure, 'photos-denied');
  if (!denied) return <Notice tone="expired" message={errorMessage(failure)} onDismiss={forget} />;

  const action = {
    label: t(openSystemSettings ? 'editor.sources.openSettings' : 'common.tryAgain'),
    onPress: async () => {
      forget();
      await openSystemSettings?.();
    },
  };
  return <Notice tone="expired" message={errorMessage(failure)} action={action} />;
}

function Refusals({ refused, forgetRefused }: Intake): ReactNode {
  const styles = useStyles();
  const namesByReason = new Map<string, string[]>();
  for (const { name, error } of refused) {
    const reason = errorMessage(error);
    namesByReason.set(reason, [...(namesByReason.get(reason) ?? []), name]);
  }
  useAnnouncement(joinFacts(...namesByReason.keys()));

  return (
    <View style={styles.card}>
      <View role="alert" style={styles.reasons}>
        {[...namesByReason].map(([reason, names]) => (
          <View key={reason}>
            <Text color="expired" weight="semibold">
              {joinFacts(...names)}
            </Text>
            <Text color="expired">{reason}</Text>
          </View>
        ))}
      </View>
      <IconButton icon={X} color="muted" label={t('common.dismiss')} onPress={forgetRefused} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { flexDirection: 'row', borderRadius: radius.button, backgroundColor: colors.expiredFill },
  reasons: { flex: 1, gap: space.s, paddingLeft: space.l, paddingVertical: space.m },
}));
