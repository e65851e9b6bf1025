import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/language';
import type { IncomingFile } from '@/model/page';
import {
  Button,
  makeStyles,
  Overlay,
  radius,
  Screen,
  Segmented,
  space,
  Text,
  Touchable,
  useAnnouncement,
} from '@/ui';
import { useGrace } from '../../gate/useGrace';
import { useViews } from '../../shared/viewsContext';

type TakePhoto = (name: string) => Promise<IncomingFile>;

interface CameraOverlayProps {
  /** How many pages it may take. */
  room: number;
  onShutter(takePhoto: () => Promise<IncomingFile[]>): Promise<unknown>;
  onClose(failure?: unknown): void;
}

/** One photo leads straight back to the form. For several pages in a row it stays until Done. */
export function CameraOverlay({ room, onShutter, onClose }: CameraOverlayProps): ReactNode {
  const styles = useStyles();
  const { Viewfinder } = useViews();
  const [camera, setCamera] = useState<{ takePhoto: TakePhoto }>();
  const [several, setSeveral] = useState(false);
  const [taken, setTaken] = useState(0);
  const close = (): void => onClose();
  const status = taken ? t('editor.camera.taken', { count: taken }) : t('editor.camera.advice');
  useAnnouncement(status);

  // Android reports its permission dialog as time in the background, which could lock the vault.
  const withGrace = useGrace();
  useEffect(() => {
    if (camera) return undefined;
    let started = (): void => undefined;
    void withGrace(() => new Promise<void>((resolve) => (started = resolve)));
    return () => started();
  }, [camera, withGrace]);

  async function shoot(takePhoto: TakePhoto): Promise<IncomingFile[]> {
    try {
      const photo = await takePhoto(t('editor.camera.photoName'));
      setTaken(taken + 1);
      if (!several || room <= 1) close();
      return [photo];
    } catch (error) {
      onClose(error);
      return [];
    }
  }

  const controls = (
    <>
      <Text aria-live="polite" color="muted" align="center">
        {status}
      </Text>
      <View style={styles.triggers}>
        <View style={styles.side} />
        <Touchable
          aria-label={t('editor.camera.shutter')}
          disabled={!camera}
          onPress={() => camera && onShutter(() => shoot(camera.takePhoto))}
          style={styles.shutter}
        >
          <View style={styles.disc} />
        </Touchable>
        <View style={styles.side}>
          {taken > 0 && <Button label={t('common.done')} onPress={close} />}
        </View>
      </View>
      {(room > 1 || several) && (
        <Segmented
          label={t('editor.camera.mode')}
          options={[
            { value: false, label: t('editor.camera.one') },
            { value: true, label: t('editor.camera.several') },
          ]}
          value={several}
          onChange={setSeveral}
        />
      )}
    </>
  );

  return (
    <Overlay label={t('editor.camera.title')} onClose={close}>
      <Screen
        title={t('editor.camera.title')}
        leave="close"
        onLeave={close}
        scrolls={false}
        footer={controls}
      >
        <View style={styles.finder}>
          <Viewfinder onReady={(takePhoto) => setCamera({ takePhoto })} onFailure={onClose} />
        </View>
      </Screen>
    </Overlay>
  );
}

const SHUTTER = 72;

const useStyles = makeStyles((colors) => ({
  finder: {
    flex: 1,
    marginHorizontal: space.s,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: 'black',
  },
  triggers: { flexDirection: 'row', alignItems: 'center', marginVertical: space.xs },
  side: { flex: 1, alignItems: 'flex-end' },
  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  disc: { flex: 1, borderRadius: radius.round, backgroundColor: colors.accent },
}));
