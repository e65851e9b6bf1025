import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { VaultError } from '@/model/errors';
import type { IncomingFile } from '@/model/page';
import type { ViewfinderProps } from '@/model/ports/capture';

import { receiveCopies } from './pickedCopies';

export function Viewfinder({ onReady, onFailure }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const [permission, askPermission] = useCameraPermissions({ get: false });
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    askPermission().then(
      ({ granted }) => granted || fail(new VaultError('camera-denied')),
      (error: unknown) => fail(new VaultError('camera-failed', {}, error)),
    );
  }, [askPermission]);

  async function takePhoto(name: string): Promise<IncomingFile> {
    const [photo] = await receiveCopies(async () => {
      // At the default quality of 1, a large sensor's photo can pass the limit on a file's size.
      const taken = await camera.current?.takePictureAsync({ quality: 0.85 }).catch(() => null);
      return taken ? [{ uri: taken.uri, name }] : [];
    });
    if (!photo) throw new VaultError('camera-failed');
    return photo;
  }

  if (!permission?.granted) return null;
  return (
    <CameraView
      ref={camera}
      facing="back"
      onCameraReady={() => onReady(takePhoto)}
      onMountError={(error) => onFailure(new VaultError('camera-failed', {}, error))}
      style={StyleSheet.absoluteFill}
    />
  );
}
