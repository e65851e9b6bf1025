import { CameraView, useCameraPermissions } from 'expo-camera';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { VaultError } from '@/model/errors';
import type { IncomingFile } from '@/model/page';
import type { ViewfinderProps } from '@/model/ports/capture';

import { phoneFile } from './phoneFile';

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
    // At the default quality of 1, a large sensor's photo can pass the limit on a file's size.
    const taken = await camera.current?.takePictureAsync({ quality: 0.85 }).catch(() => undefined);
    if (!taken) throw new VaultError('camera-failed');
    return phoneFile(new File(taken.uri), name);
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
