import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { t } from '@/language';
import type { Draft } from '@/model/draft';
import { hasCode } from '@/model/errors';
import { PDF_MIME } from '@/model/fileType';
import { MAX_PAGES, type IncomingFile, type Page } from '@/model/page';
import { makeStyles, radius, space, Spinner, Text, Touchable, useLayout } from '@/ui';
import { useDevice } from '../../shared/vaultContext';
import { CameraOverlay } from '../intake/CameraOverlay';
import { IntakeNotices } from '../intake/IntakeNotices';
import type { Intake } from '../intake/useIntake';
import type { OpenDraft } from '../useDraft';
import { PageThumbnail } from './PageThumbnail';
import { PageTools, ToolsToCome } from './PageTools';
import { EnlargedPage } from './PageView';
import { SourceTile, TILE_HEIGHT } from './SourceTile';

interface PagesProps extends Pick<OpenDraft, 'changePages'> {
  pages: Page[];
  selected: Page | undefined;
  fileNames: Draft['fileNames'];
  intake: Intake;
  onSelect(pageId: string): void;
  take(source: () => Promise<IncomingFile[]>, replacedPageId?: string): Promise<unknown>;
}

/** The draft's pages, the three ways to add one, and the tools for the selected page. */
export function Pages({
  pages,
  selected,
  fileNames,
  intake,
  changePages,
  onSelect,
  take,
}: PagesProps): ReactNode {
  const styles = useStyles();
  const device = useDevice();
  const atADesk = useLayout() !== 'tabs';
  const [camera, setCamera] = useState<{ replacedPageId?: string }>();
  const [enlarged, setEnlarged] = useState(false);
  const room = MAX_PAGES - pages.length - intake.waiting;
  const prominent = room === MAX_PAGES;

  function openCamera(replacedPageId?: string): void {
    Keyboard.dismiss();
    setCamera({ replacedPageId });
  }

  return (
    <>
      <View style={styles.strip}>
        {pages.map((page, index) => (
          <Touchable
            key={page.id}
            aria-label={t(page === selected ? 'editor.pages.enlarge' : 'editor.pages.select', {
              number: index + 1,
            })}
            onPress={() => (page === selected ? setEnlarged(true) : onSelect(page.id))}
            style={[styles.page, page === selected && pages.length > 1 && styles.selected]}
          >
            <PageThumbnail page={page} height={TILE_HEIGHT} />
          </Touchable>
        ))}
        {intake.waiting > 0 && (
          <View style={styles.arriving}>
            <Spinner label={t('editor.pages.adding', { count: intake.waiting })} />
          </View>
        )}
        <View style={[styles.strip, styles.sources]}>
          <SourceTile
            label={t('editor.sources.camera')}
            icon={Camera}
            prominent={prominent}
            disabled={hasCode(intake.failure, 'camera-denied')}
            onPress={() => openCamera()}
          />
          <SourceTile
            label={t('editor.sources.photos')}
            icon={Images}
            prominent={prominent}
            disabled={hasCode(intake.failure, 'photos-denied')}
            onPress={() => take(() => device.pickPhotos(room))}
          />
          <SourceTile
            label={t('editor.sources.pdf')}
            icon={FileText}
            prominent={prominent}
            onPress={() => take(() => device.pickFiles([PDF_MIME]))}
          />
        </View>
      </View>
      {prominent && atADesk && device.onDroppedFiles && (
        <Text variant="label" color="muted" align="center">
          {t('editor.sources.dropHint')}
        </Text>
      )}
      {selected && (
        <PageTools
          {...{ pages, changePages }}
          page={selected}
          fileName={fileNames?.[selected.id]}
          onRetake={() => openCamera(selected.id)}
        />
      )}
      {!selected && intake.waiting > 0 && <ToolsToCome count={intake.waiting} />}
      <IntakeNotices intake={intake} />
      {camera && (
        <CameraOverlay
          room={camera.replacedPageId ? 1 : room}
          onShutter={(takePhoto) => take(takePhoto, camera.replacedPageId)}
          onClose={(failure) => {
            setCamera(undefined);
            intake.setFailure(failure);
          }}
        />
      )}
      {enlarged && selected && (
        <EnlargedPage
          page={selected}
          changePages={changePages}
          onClose={() => setEnlarged(false)}
        />
      )}
    </>
  );
}

const RING = 2;

const useStyles = makeStyles((colors) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  sources: { alignContent: 'stretch', flexGrow: 1, flexShrink: 1 },
  page: {
    alignSelf: 'flex-start',
    margin: -RING,
    borderRadius: radius.thumbnail + RING,
    borderWidth: RING,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  arriving: {
    width: 64,
    height: TILE_HEIGHT,
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.fill,
  },
}));
