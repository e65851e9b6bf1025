import { useIsFocused } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/language';
import type { IncomingFile } from '@/model/page';
import { Icon, makeStyles, radius, space, Text } from '@/ui';
import { useDevice } from '../../shared/vaultContext';

/** Takes dropped and pasted files while its screen is in front, and covers it under a drag. */
export function DropZone({ onFiles }: { onFiles(files: IncomingFile[]): unknown }): ReactNode {
  const styles = useStyles();
  const { onDroppedFiles } = useDevice();
  const inFront = useIsFocused();
  const [hovering, setHovering] = useState(false);
  const take = useEffectEvent(onFiles);

  useEffect(() => {
    if (!inFront) return undefined;
    return onDroppedFiles?.({ onHover: setHovering, onFiles: (files) => take(files) });
  }, [inFront, onDroppedFiles]);

  if (!hovering) return null;
  return (
    <View style={styles.zone}>
      <Icon icon={FileDown} size={40} color="accent" />
      <Text variant="heading" color="accent">
        {t('editor.sources.dropHere')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  zone: {
    position: 'absolute',
    inset: space.s,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    borderRadius: radius.sheet,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.tint,
    opacity: 0.95,
    pointerEvents: 'none',
  },
}));
