import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/language';
import { fitted, type Size } from '@/model/geometry';
import { Spinner } from '@/ui';
import { turned, type SheetImage } from './useSheetImage';

interface PaperProps {
  image: SheetImage;
  /** From 1. */
  number: number;
  room: Size;
  /** A thumbnail, which stands in until the sheet is drawn. */
  placeholder?: string;
  /** Laid over the sheet, whose size in points it gets. */
  children?: (size: Size) => ReactNode;
}

/** expo-image would otherwise write pages to its cache on disk, unsealed. */
export const PRIVATE_IMAGE = { cachePolicy: 'none', loading: 'eager', draggable: false } as const;

/** A sheet, as large as fits the room. */
export function Paper({ image, number, room, placeholder, children }: PaperProps): ReactNode {
  const [placeholderSize, setPlaceholderSize] = useState<Size>();
  const shape = image.size ?? placeholderSize;
  const size = fitted(shape ?? room, room);
  const turn = { ...turned(size, image.rotation), transform: [{ rotate: `${image.rotation}deg` }] };

  return (
    <View style={[styles.place, size, shape && styles.paper]}>
      {!shape && <Spinner />}
      {!image.size && !!placeholder && (
        <Image
          {...PRIVATE_IMAGE}
          source={placeholder}
          accessibilityLabel=""
          onLoad={({ source }) => setPlaceholderSize(source)}
          style={[StyleSheet.absoluteFill, !shape && styles.unseen]}
        />
      )}
      {!!image.uri && (
        <Image
          {...PRIVATE_IMAGE}
          source={image.uri}
          accessible={image.ready}
          accessibilityLabel={image.ready ? t('detail.viewer.page', { number }) : ''}
          allowDownscaling={!children}
          contentFit="contain"
          onLoad={({ source }) => image.onLoad(source)}
          onError={image.onError}
          style={[styles.picture, turn, !image.size && styles.unseen]}
        />
      )}
      {image.size && children?.(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center', justifyContent: 'center' },
  // White in the dark too: a transparent scan is black ink on nothing.
  paper: { backgroundColor: '#FFFFFF', boxShadow: '0 1px 6px rgba(0, 0, 0, 0.14)' },
  picture: { position: 'absolute' },
  unseen: { opacity: 0 },
});
