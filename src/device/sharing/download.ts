// Safari reads the address only once the owner has agreed to the download.
const ADDRESS_KEPT_MS = 60_000;

/** For browsers only. */
export function download(file: File, name: string = file.name): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_KEPT_MS);
}
