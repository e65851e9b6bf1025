import type { ReactNode } from 'react';
import { pictureKey } from '@/vault/sheetPictures';
import { useViews } from '../shared/viewsContext';
import type { Leafing } from './useLeafing';

/** The current PDF in the device's own viewer. */
export function DevicePdf({ leafing }: { leafing: Leafing }): ReactNode {
  const { PdfView } = useViews();
  const { file, sheet } = leafing.current;
  return (
    PdfView && (
      <PdfView
        key={pictureKey(file.source)}
        source={file.source}
        sheet={sheet}
        onOpen={(sheetCount) => leafing.report(file, { sheetCount })}
        onError={(error) => leafing.report(file, { error })}
        onSheet={(reached) => leafing.goTo(leafing.index - sheet + reached)}
      />
    )
  );
}
