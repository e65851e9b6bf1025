/** A browser's sheets are drawn by the page engine. */
export const PdfView = undefined;
