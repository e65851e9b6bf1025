import { Image } from 'expo-image';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { errorMessage, t } from '@/language';
import { moveCorner, WHOLE_PICTURE } from '@/model/crop';
import { fitted, type Corners, type Size } from '@/model/geometry';
import type { Page } from '@/model/page';
import { Button, Notice, Overlay, Screen, Spinner, Text, TOUCH_TARGET, useColors } from '@/ui';
import { pageSource } from '@/vault/pageFiles';
import { useVault } from '../../shared/vaultContext';
import { Room } from '../../viewer/Room';
import { CornerHandle } from './CornerHandle';
import { useDrawing } from './useDrawing';

interface CropOverlayProps {
  page: Page;
  onCrop(corners: Corners | undefined): void;
  onClose(): void;
}

/** The photo itself is never changed: its corners are kept beside it. */
export function CropOverlay({ page, onCrop, onClose }: CropOverlayProps): ReactNode {
  const vault = useVault();
  const whole = useMemo(() => ({ ...page, crop: undefined, rotation: undefined }), [page]);
  const { uri, aspectRatio, error } = useDrawing(whole, { sheet: 0, longSide: 1600 });
  const [corners, setCorners] = useState(page.crop);

  useEffect(() => {
    const begin = (found?: Corners): void => setCorners((set) => set ?? found ?? WHOLE_PICTURE);
    vault.device.engine.findCorners(pageSource(vault, whole)).then(begin, () => begin());
  }, [vault, whole]);

  function finish(crop: Corners | undefined): void {
    onCrop(crop === WHOLE_PICTURE ? undefined : crop);
    onClose();
  }

  const footer = (
    <>
      {error ? (
        <Notice tone="expired" message={errorMessage(error)} />
      ) : (
        <Text color="muted" align="center">
          {t('editor.crop.advice')}
        </Text>
      )}
      <Button
        kind="accent"
        label={t('common.done')}
        disabled={!uri || !corners}
        onPress={() => finish(corners)}
      />
      <Button kind="text" label={t('editor.crop.whole')} onPress={() => finish(undefined)} />
    </>
  );

  return (
    <Overlay label={t('editor.crop.title')} onClose={onClose}>
      <Screen
        title={t('editor.crop.title')}
        leave="close"
        onLeave={onClose}
        scrolls={false}
        footer={footer}
      >
        <Room>
          {(room) => (
            <View style={[styles.centred, room]}>
              {uri && aspectRatio && corners ? (
                <Outline
                  {...{ uri, corners }}
                  size={photoSize(aspectRatio, room)}
                  onChange={setCorners}
                />
              ) : (
                !error && <Spinner />
              )}
            </View>
          )}
        </Room>
      </Screen>
    </Overlay>
  );
}

/** Leaves a margin for the handles, which can't be touched outside their parent. */
function photoSize(aspectRatio: number, { width, height }: Size): Size {
  const inner = { width: width - TOUCH_TARGET, height: height - TOUCH_TARGET };
  return fitted({ width: aspectRatio, height: 1 }, inner);
}

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

interface OutlineProps {
  uri: string;
  size: Size;
  corners: Corners;
  onChange(corners: Corners): void;
}

function Outline({ uri, size, corners, onChange }: OutlineProps): ReactNode {
  const { accent, scrim } = useColors();
  const path = (points: Corners): string =>
    `M${points.map(({ x, y }) => `${x * size.width} ${y * size.height}`).join('L')}Z`;
  return (
    <View>
      <View aria-hidden style={[styles.photo, size]}>
        <Image alt="" source={uri} cachePolicy="none" style={size} />
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <Path d={path(WHOLE_PICTURE) + path(corners)} fill={scrim} fillRule="evenodd" />
          <Path d={path(corners)} fill="none" stroke="white" strokeWidth={4} />
          <Path d={path(corners)} fill="none" stroke={accent} strokeWidth={2} />
        </Svg>
      </View>
      {([0, 1, 2, 3] as const).map((index) => (
        <CornerHandle
          key={index}
          label={t(`editor.crop.corner.${CORNERS[index]}`)}
          point={corners[index]}
          photo={size}
          onMove={(to) => onChange(moveCorner(corners, index, to))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
  photo: { margin: TOUCH_TARGET / 2, pointerEvents: 'none' },
});
