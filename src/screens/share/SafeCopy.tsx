import Files from 'lucide-react-native/icons/files';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useMemo, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatFileSize, joinFacts, t } from '@/language';
import type { Bytes } from '@/model/bytes';
import { safeFileName } from '@/model/fileName';
import type { OutgoingFile } from '@/model/ports/sharing';
import { Chip, ChipRow, space, Text, TextField } from '@/ui';
import type { Shared } from '@/vault/sharing/originals';
import { useDevice, useToday } from '../shared/vaultContext';
import { FullScreen } from '../viewer/FullScreen';
import { useLeafing, type Leafing } from '../viewer/useLeafing';
import { useViewedFiles, type ViewedFile } from '../viewer/useViewedFiles';
import { useViewerLeafing } from '../viewer/Viewer';
import { CoverEditor } from './CoverEditor';
import { Departure } from './Departure';
import { PagesAndSize } from './PagesAndSize';
import { sheetKey, type Choices } from './safeCopyChoices';
import { useCoverNumber } from './useCoverNumber';

const PDF = 'application/pdf';
/** A longer line would be drawn too small to read. */
const LONGEST_PURPOSE = 80;

interface SafeCopyProps {
  name: string;
  shared: Shared[];
  choices: Choices;
  setChoices: Dispatch<SetStateAction<Choices>>;
  onShared(): void;
}

export function SafeCopy({
  name,
  shared,
  choices,
  setChoices,
  onShared,
}: SafeCopyProps): ReactNode {
  const { engine, crypto } = useDevice();
  const date = formatDate(useToday());
  const files = useViewedFiles(
    useMemo(
      () => shared.flatMap(({ documentId, pages }) => pages.map((page) => ({ documentId, page }))),
      [shared],
    ),
  );
  const everySheet = useLeafing(files, 'engine');
  const chosen = chosenOf(everySheet, choices);
  const [choosing, setChoosing] = useState(false);
  const [dragging, setDragging] = useState(false);
  const [preview, setPreview] = useState<ViewedFile[]>();
  const watermark = choices.purpose.trim() ? [choices.purpose.trim(), date] : [];
  const [coverNumber, reading] = useCoverNumber(shared, chosen ?? everySheet, setChoices);
  // A copy made while the number is still being looked for would leave with it uncovered.
  const ready = !!chosen?.counted && !reading;

  function makeCopy(): Promise<Bytes> {
    const sheets = (chosen?.sheets ?? []).map((each) => {
      // Only its first sheet is known, so the copy would silently lack the rest.
      if (everySheet.errorOf(each.file)) throw everySheet.errorOf(each.file);
      const covers = choices.covers.filter((cover) => cover.sheetKey === sheetKey(each));
      return { source: each.file.source, sheet: each.sheet, covered: covers.map(({ box }) => box) };
    });
    const { twoToAPage, maxBytes } = choices;
    return engine.safeCopy({ sheets, watermark, twoToAPage, maxBytes });
  }

  async function prepare(): Promise<OutgoingFile[]> {
    const bytes = await makeCopy();
    const fileName = safeFileName(t('detail.safeCopy.fileName', { title: name }), 'pdf');
    return [{ name: fileName, mime: PDF, read: async () => bytes }];
  }

  async function showPreview(): Promise<void> {
    const bytes = await makeCopy();
    const source = { key: crypto.randomId(), mime: PDF, read: async (): Promise<Bytes> => bytes };
    setPreview([{ kind: 'pdf', sizeBytes: bytes.length, source }]);
  }

  return (
    <Departure
      warnings={[t('detail.safeCopy.removed'), t('detail.safeCopy.leaves')]}
      confirmLabel={t('detail.safeCopy.confirm')}
      disabled={!ready}
      scrollEnabled={!dragging}
      prepare={prepare}
      onShared={onShared}
    >
      {chosen ? (
        <CoverEditor
          leafing={chosen}
          watermark={watermark}
          choices={choices}
          setChoices={setChoices}
          onDragging={setDragging}
        />
      ) : (
        <View style={styles.noPages}>
          <Text align="center">{t('detail.safeCopy.noPages')}</Text>
        </View>
      )}
      <View style={styles.tools}>
        <ChipRow scrolls label={t('detail.share.safeCopy')}>
          <Chip
            icon={WandSparkles}
            label={t(reading ? 'detail.safeCopy.reading' : 'detail.safeCopy.coverNumber')}
            aria-busy={reading}
            onPress={coverNumber}
          />
          <Chip
            icon={Files}
            label={t('detail.safeCopy.options')}
            disabled={!everySheet.counted}
            onPress={() => setChoosing(true)}
          />
        </ChipRow>
      </View>
      <TextField
        label={t('detail.safeCopy.purpose')}
        placeholder={t('detail.safeCopy.purposeExample')}
        value={choices.purpose}
        maxLength={LONGEST_PURPOSE}
        onChangeText={(purpose) => setChoices((before) => ({ ...before, purpose }))}
        trailing={
          watermark.length > 0 && (
            <Text variant="label" color="muted" style={styles.date}>
              {date}
            </Text>
          )
        }
      />
      {choosing && (
        <PagesAndSize
          sheets={everySheet.sheets}
          choices={choices}
          onChange={setChoices}
          onPreview={ready ? showPreview : undefined}
          onClose={() => setChoosing(false)}
        />
      )}
      {preview && <Preview files={preview} onClose={() => setPreview(undefined)} />}
    </Departure>
  );
}

/** The same leafing over the chosen sheets alone, or nothing where none is chosen. */
function chosenOf(all: Leafing, { leftOut }: Choices): Leafing | undefined {
  const sheets = all.sheets.filter((sheet) => !leftOut.has(sheetKey(sheet)));
  const index = Math.max(0, sheets.indexOf(all.current));
  const current = sheets[index];
  return (
    current && {
      ...all,
      sheets,
      index,
      current,
      goTo: (wished) => all.goTo(all.sheets.indexOf(sheets[wished] ?? current)),
    }
  );
}

/** The very file that would leave. */
function Preview({ files, onClose }: { files: ViewedFile[]; onClose(): void }): ReactNode {
  const leafing = useViewerLeafing(files);
  const size = formatFileSize(leafing.current.file.sizeBytes);
  return (
    <FullScreen
      title={joinFacts(t('detail.share.safeCopy'), size)}
      leafing={leafing}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  noPages: { flexGrow: 1, justifyContent: 'center' },
  // A chip's target is taller than it is drawn.
  tools: { marginVertical: -space.xs },
  date: { paddingHorizontal: space.m },
});
