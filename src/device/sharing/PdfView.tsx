import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import { VaultError } from '@/model/errors';
import type { PdfViewProps } from '@/model/ports/sharing';

import { copyFolder } from './copyFolder';

const FIT_WIDTH = 0;
const MOST_ZOOM = 6;

export function PdfView({ source, sheet, onOpen, onSheet, onError }: PdfViewProps): ReactNode {
  const uri = usePlainCopy({ source, onError });
  const pdf = useRef<PdfRef>(null);
  // Android loads the file again whenever a prop changes, so `page` keeps its first value.
  const [firstSheet] = useState(sheet);
  const sheetOnShow = useRef(sheet);

  useEffect(() => {
    if (sheet === sheetOnShow.current) return;
    sheetOnShow.current = sheet;
    pdf.current?.setPage(sheet + 1);
  }, [sheet]);

  if (!uri) return null;
  return (
    <Pdf
      ref={pdf}
      source={{ uri }}
      password={source.password}
      page={firstSheet + 1}
      fitPolicy={FIT_WIDTH}
      maxScale={MOST_ZOOM}
      style={styles.pdf}
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={(sheetCount) => onOpen(sheetCount)}
      onPageChanged={(page) => {
        sheetOnShow.current = page - 1;
        onSheet(page - 1);
      }}
      onError={(error) => {
        const locked = error.message.startsWith('Password required');
        onError(new VaultError(locked ? 'pdf-needs-password' : 'page-undrawable', {}, error));
      }}
    />
  );
}

/** Given base64, react-native-pdf would write a copy of its own and never delete it. */
function usePlainCopy({
  source,
  onError,
}: Pick<PdfViewProps, 'source' | 'onError'>): string | undefined {
  const [uri, setUri] = useState<string>();
  const read = useEffectEvent(() => source.read());
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const folder = copyFolder();
    let onShow = true;
    read()
      .then(async (bytes) => onShow && setUri(await folder.write('page.pdf', bytes)))
      .catch((error: unknown) => onShow && fail(error));
    return () => {
      onShow = false;
      folder.remove();
    };
  }, []);

  return uri;
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
