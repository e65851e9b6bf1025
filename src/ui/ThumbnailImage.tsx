import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface ThumbnailImageProps {
  uri: string;
  /** When it changes, the previous image is removed before the next one has loaded. */
  recyclingKey: string;
}

/** A decorative image that fills its parent, and is cropped at the bottom or the sides. */
export function ThumbnailImage({ uri, recyclingKey }: ThumbnailImageProps): ReactNode {
  return (
    // No cache, which would keep a plain copy on disk and in memory after the vault locks.
    <Image
      source={uri}
      recyclingKey={recyclingKey}
      accessibilityLabel=""
      cachePolicy="none"
      contentPosition="top center"
      style={StyleSheet.absoluteFill}
    />
  );
}
