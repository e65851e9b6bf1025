import { useMemo, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { t } from '@/language';
import type { Page } from '@/model/page';
import { FullScreen } from '../../viewer/FullScreen';
import { useViewedFiles, type ViewedFile } from '../../viewer/useViewedFiles';
import { useViewerLeafing, Viewer } from '../../viewer/Viewer';
import type { OpenDraft } from '../useDraft';

interface DraftPage extends Pick<OpenDraft, 'changePages'> {
  page: Page;
}

/** A password that is to be remembered goes into the draft, where reading finds it too. */
function useDraftFiles({ page, changePages }: DraftPage): ViewedFile[] {
  const files = useViewedFiles(useMemo(() => [{ documentId: '', page }], [page]));
  return files.map((file) => ({
    ...file,
    onOpen() {
      const { password, remember } = file.typed ?? {};
      if (!remember || password === page.password) return;
      changePages((all) => all.map((each) => (each.id === page.id ? { ...each, password } : each)));
    },
  }));
}

/** Stands beside the form in a wide window, to copy from. */
export function PageBeside({
  style,
  ...page
}: DraftPage & { style: StyleProp<ViewStyle> }): ReactNode {
  return <Viewer files={useDraftFiles(page)} title={t('editor.pages.preview')} style={style} />;
}

export function EnlargedPage({ onClose, ...page }: DraftPage & { onClose(): void }): ReactNode {
  const leafing = useViewerLeafing(useDraftFiles(page));
  return <FullScreen title={t('editor.pages.preview')} leafing={leafing} onClose={onClose} />;
}
