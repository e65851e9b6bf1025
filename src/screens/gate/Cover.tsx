import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/language';
import { Emblem, makeStyles, space, Text } from '@/ui';

/** What the app switcher shows in place of the vault. */
export function Cover(): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, useStyles().cover]}>
      <Emblem icon={LockKeyhole} />
      <Text variant="row">{t('common.appName')}</Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.l,
    backgroundColor: colors.canvas,
    pointerEvents: 'none',
  },
}));
