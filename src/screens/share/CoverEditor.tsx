import SquarePlus from 'lucide-react-native/icons/square-plus';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { View } from 'react-native';
import { t } from '@/language';
import type { Box, Size } from '@/model/geometry';
import type { KeyPress } from '@/model/ports/sharing';
import { Button, IconButton, makeStyles, radius, space } from '@/ui';
import { pictureKey } from '@/vault/sheetPictures';
import { useViews } from '../shared/viewsContext';
import { ARROWS } from '../viewer/arrows';
import { FileProblem, PageProblem } from '../viewer/PageProblem';
import { Pager } from '../viewer/Pager';
import { Paper } from '../viewer/Paper';
import { Room } from '../viewer/Room';
import type { Leafing } from '../viewer/useLeafing';
import { useSheetImage } from '../viewer/useSheetImage';
import { CoverLayer } from './CoverLayer';
import { movedBy, nudged, sheetKey, undone, withCovers, type Choices } from './safeCopyChoices';

const FIRST_BOX: Box = { x: 0.3, y: 0.4, width: 0.4, height: 0.06 };

interface CoverEditorProps {
  leafing: Leafing;
  watermark: string[];
  choices: Choices;
  setChoices: Dispatch<SetStateAction<Choices>>;
  onDragging(dragging: boolean): void;
}

/** One sheet as it will leave, on which black boxes are drawn. */
export function CoverEditor({
  leafing,
  watermark,
  choices,
  setChoices,
  onDragging,
}: CoverEditorProps): ReactNode {
  const styles = useStyles();
  const { KeysAndWheel } = useViews();
  const { current } = leafing;
  const key = sheetKey(current);
  const boxes = choices.covers.filter((cover) => cover.sheetKey === key).map(({ box }) => box);
  const [selection, setSelection] = useState<{ key: string; index?: number }>();
  const selected = selection?.key === key ? selection.index : undefined;
  const selectedBox = boxes[selected ?? -1];
  const select = (index?: number): void => setSelection({ key, index });
  const failed = !!leafing.errorOf(current.file);

  /** Adds, replaces or, without a box, removes. */
  function put(index: number, box?: Box): void {
    const changed = [...boxes.slice(0, index), ...(box ? [box] : []), ...boxes.slice(index + 1)];
    const elsewhere = choices.covers.filter((cover) => cover.sheetKey !== key);
    const here = changed.map((each) => ({ sheetKey: key, box: each }));
    setChoices(withCovers(choices, [...elsewhere, ...here]));
    select(box && index);
  }

  function answerKey({ key: name, shift, command }: KeyPress): boolean {
    const arrow = ARROWS[name];
    if (command && name === 'z') setChoices(undone);
    else if (selected === undefined || !selectedBox) return false;
    else if (arrow) put(selected, nudged(selectedBox, arrow, shift));
    else if (name === 'Delete' || name === 'Backspace') put(selected);
    else return false;
    return true;
  }

  return (
    <KeysAndWheel onKey={answerKey}>
      <View style={styles.frame}>
        {failed ? (
          <FileProblem leafing={leafing} />
        ) : (
          <Room style={styles.room}>
            {(room) => (
              <MarkedSheet
                key={pictureKey(current.file.source) + current.sheet}
                {...{ leafing, watermark, room }}
              >
                {(size) => (
                  <CoverLayer
                    {...{ size, boxes, selected, onDragging }}
                    onSelect={select}
                    onPut={put}
                  />
                )}
              </MarkedSheet>
            )}
          </Room>
        )}
        <View style={styles.bar}>
          <View style={styles.tools}>
            <Button
              kind="text"
              icon={SquarePlus}
              label={t('detail.safeCopy.blackOut')}
              disabled={failed}
              // Each a little lower, so that it never hides the one before.
              onPress={() =>
                put(boxes.length, movedBy(FIRST_BOX, { x: 0, y: (boxes.length % 6) * 0.08 }))
              }
              style={styles.add}
            />
            {choices.earlierCovers.length > 0 && (
              <IconButton
                icon={Undo}
                color="accent"
                label={t('common.undo')}
                onPress={() => setChoices(undone)}
              />
            )}
            {selected !== undefined && selectedBox && (
              <IconButton
                icon={Trash}
                color="accent"
                label={t('detail.safeCopy.removeBox')}
                onPress={() => put(selected)}
              />
            )}
          </View>
          <Pager {...leafing} />
        </View>
      </View>
    </KeysAndWheel>
  );
}

interface MarkedSheetProps extends Pick<CoverEditorProps, 'leafing' | 'watermark'> {
  room: Size;
  children(size: Size): ReactNode;
}

/** Always drawn by the engine, which makes the copy too, so a box covers the same in both. */
function MarkedSheet({ leafing, watermark, room, children }: MarkedSheetProps): ReactNode {
  const image = useSheetImage(leafing.current, watermark);
  if (image.error) return <PageProblem {...image} />;
  return (
    <Paper image={image} number={leafing.index + 1} room={room}>
      {children}
    </Paper>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flexGrow: 1, borderRadius: radius.card, backgroundColor: colors.fill },
  room: { minHeight: 280, margin: space.l, marginBottom: space.xs },
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  tools: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, paddingLeft: space.xs },
  add: { paddingHorizontal: space.s },
}));
