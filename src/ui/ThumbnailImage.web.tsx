import type { CSSProperties, ReactNode } from 'react';
import type { ThumbnailImageProps } from './ThumbnailImage';

const STYLE: CSSProperties = {
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  objectPosition: 'top',
};

/** expo-image's browser build measures each image and renders it again when it has loaded. */
export function ThumbnailImage({ uri, recyclingKey }: ThumbnailImageProps): ReactNode {
  return <img key={recyclingKey} src={uri} alt="" draggable={false} style={STYLE} />;
}
