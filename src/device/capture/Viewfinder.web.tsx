import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import { VaultError, type ErrorCode } from '@/model/errors';
import type { IncomingFile } from '@/model/page';
import type { ViewfinderProps } from '@/model/ports/capture';

import { browserFile } from './browserFile';

// expo-camera's own browser view asks for no size, and so gets 640 by 480: too coarse to read.
const SHARPEST_BACK_CAMERA: MediaStreamConstraints = {
  video: { facingMode: 'environment', width: { ideal: 4096 }, height: { ideal: 3072 } },
};

const FAILURES: Partial<Record<string, ErrorCode>> = {
  NotAllowedError: 'camera-denied',
  NotFoundError: 'camera-missing',
};

async function photoOf(video: HTMLVideoElement, name: string): Promise<IncomingFile> {
  try {
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
    return browserFile(new File([jpeg], name));
  } catch (error) {
    throw new VaultError('camera-failed', {}, error);
  }
}

export function Viewfinder({ onReady, onFailure }: ViewfinderProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent((cause?: Error) =>
    onFailure(new VaultError(FAILURES[cause?.name ?? ''] ?? 'camera-failed', {}, cause)),
  );

  useEffect(() => {
    async function start(): Promise<MediaStreamTrack[]> {
      const stream = await navigator.mediaDevices.getUserMedia(SHARPEST_BACK_CAMERA);
      if (video.current) video.current.srcObject = stream;
      for (const track of stream.getTracks()) track.onended = () => fail();
      return stream.getTracks();
    }
    const starting = start().catch((error: Error) => fail(error));
    // The camera's light must go out even if it came on after the owner had left.
    return () => void starting.then((tracks) => tracks?.forEach((track) => track.stop()));
  }, []);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={({ currentTarget }) => onReady((name) => photoOf(currentTarget, name))}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}
