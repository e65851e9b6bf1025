import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinFacts, t } from '@/language';
import type { Rotation } from '@/model/geometry';
import type { Page } from '@/model/page';
import { Button, IconButton, space, LiveText, Text, TOUCH_TARGET } from '@/ui';
import type { OpenDraft } from '../useDraft';
import { CropOverlay } from './CropOverlay';

interface PageToolsProps extends Pick<OpenDraft, 'changePages'> {
  pages: Page[];
  page: Page;
  fileName?: string;
  onRetake(): void;
}

export function PageTools({
  pages,
  page,
  fileName,
  changePages,
  onRetake,
}: PageToolsProps): ReactNode {
  const [cropping, setCropping] = useState(false);
  const index = pages.indexOf(page);
  const isPhoto = page.kind === 'image';
  const others = (all: Page[]): Page[] => all.filter(({ id }) => id !== page.id);

  function amend(change: (latest: Page) => Partial<Page>): void {
    changePages((all) =>
      all.map((each) => (each.id === page.id ? { ...each, ...change(each) } : each)),
    );
  }

  function move(steps: number): void {
    changePages((all) => {
      const from = all.findIndex(({ id }) => id === page.id);
      const moved = others(all);
      moved.splice(Math.max(0, from + steps), 0, ...all.slice(from, from + 1));
      return moved;
    });
  }

  const rotate = (): void =>
    amend(({ rotation = 0 }) => ({ rotation: ((rotation + 90) % 360) as Rotation }));

  return (
    <View style={styles.line}>
      <LiveText
        variant="label"
        color="muted"
        numberOfLines={1}
        style={[styles.place, !isPhoto && styles.named]}
      >
        {joinFacts(
          t('editor.pages.place', { number: index + 1, total: pages.length }),
          !isPhoto && fileName,
        )}
      </LiveText>
      <View style={styles.tools}>
        {pages.length > 1 ? (
          <>
            <IconButton
              icon={ArrowLeft}
              color="accent"
              label={t('editor.pages.earlier')}
              disabled={index === 0}
              onPress={() => move(-1)}
            />
            <IconButton
              icon={ArrowRight}
              color="accent"
              label={t('editor.pages.later')}
              disabled={index === pages.length - 1}
              onPress={() => move(1)}
            />
          </>
        ) : (
          isPhoto && <Button kind="text" label={t('editor.pages.retake')} onPress={onRetake} />
        )}
        {isPhoto && (
          <>
            <IconButton
              icon={RotateCw}
              color="accent"
              label={t('editor.pages.rotate')}
              onPress={rotate}
            />
            <IconButton
              icon={Crop}
              color="accent"
              label={t('editor.pages.crop')}
              onPress={() => setCropping(true)}
            />
          </>
        )}
        <IconButton
          icon={Trash}
          color="muted"
          label={t('editor.pages.remove')}
          onPress={() => changePages(others)}
        />
      </View>
      {cropping && (
        <CropOverlay
          page={page}
          onCrop={(crop) => amend(() => ({ crop }))}
          onClose={() => setCropping(false)}
        />
      )}
    </View>
  );
}

/** Holds the tools' place, so that the fields below move once and not twice. */
export function ToolsToCome({ count }: { count: number }): ReactNode {
  return (
    <View style={styles.line}>
      <Text aria-hidden variant="label" color="muted" style={styles.place}>
        {t('editor.pages.adding', { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: -10,
  },
  place: { flexGrow: 1, paddingLeft: space.xs },
  named: { flex: 1, flexBasis: 0 },
  tools: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
