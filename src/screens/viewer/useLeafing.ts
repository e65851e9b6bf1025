import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { pictureKey } from '@/vault/sheetPictures';
import { useDevice } from '../shared/vaultContext';
import type { ViewedFile } from './useViewedFiles';

export interface SheetOfFile {
  file: ViewedFile;
  fileIndex: number;
  sheet: number;
}

/** What came of opening a PDF. */
export type Opening =
  { sheetCount: number; error?: never } | { sheetCount?: never; error: unknown };

/** The sheets of some files in one row, and the owner's place among them. */
export interface Leafing {
  /** A PDF that has not been opened stands here with one sheet. */
  sheets: SheetOfFile[];
  index: number;
  current: SheetOfFile;
  /** Every PDF has been tried, so `sheets` will grow no more. */
  counted: boolean;
  goTo(index: number): void;
  errorOf(file: ViewedFile): unknown;
  /** Without an opening, the file is tried again. */
  report(file: ViewedFile, opening?: Opening): void;
}

/** Takes at least one file. Where a view of the device opens the PDFs, that view must `report`. */
export function useLeafing(files: ViewedFile[], openedBy: 'engine' | 'view'): Leafing {
  const { engine } = useDevice();
  const [openings, setOpenings] = useState<Record<string, Opening | undefined>>({});
  const [place, setPlace] = useState({ fileIndex: 0, sheet: 0 });

  const sheets = useMemo(
    () =>
      files.flatMap((file, fileIndex) => {
        const length = openings[pictureKey(file.source)]?.sheetCount || 1;
        return Array.from({ length }, (_, sheet) => ({ file, fileIndex, sheet }));
      }),
    [files, openings],
  );

  function report(file: ViewedFile, opening?: Opening): void {
    setOpenings((before) => ({ ...before, [pictureKey(file.source)]: opening }));
    if (opening?.sheetCount) file.onOpen?.();
  }

  // One at a time, so that the sheet on show is drawn in between.
  const unopened = files.find((file) => file.kind === 'pdf' && !openings[pictureKey(file.source)]);
  const unopenedKey = unopened && pictureKey(unopened.source);
  const openNext = useEffectEvent(() => {
    if (!unopened) return;
    engine.sheetSizes(unopened.source).then(
      (sizes) => report(unopened, { sheetCount: sizes.length }),
      (error: unknown) => report(unopened, { error }),
    );
  });
  useEffect(() => {
    if (openedBy === 'engine') openNext();
  }, [openedBy, unopenedKey]);

  const index = Math.max(
    0,
    sheets.findIndex((each) => each.fileIndex === place.fileIndex && each.sheet === place.sheet),
  );
  return {
    sheets,
    index,
    current: sheets[index] as SheetOfFile,
    counted: !unopened,
    goTo: (wished) => setPlace(sheets[Math.min(wished, sheets.length - 1)] ?? place),
    errorOf: (file) => openings[pictureKey(file.source)]?.error,
    report,
  };
}
