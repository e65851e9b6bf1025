/** File systems allow 255 bytes. The rest is room for a number and an extension. */
const LONGEST_STEM_BYTES = 200;

// Direction marks are among these: they could make "gpj.exe" read as "exe.jpg".
const INVISIBLE = /[\p{Cf}\p{Cs}\ufdd0-\ufdef\ufffe\uffff]/gu;
const BLANK = /[\p{Cc}\s]+/gu;
const SEPARATOR = /[/\\:|]/g;
const FORBIDDEN = /[<>"?*]/g;
// A leading dot hides a file or climbs out of its folder, and Windows drops a trailing one.
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
// Windows takes these for devices, whatever follows their first dot.
const WINDOWS_DEVICE = /^(con|conin\$|conout\$|prn|aux|nul|(com|lpt)[\d¹²³]) *(\.|$)/i;

const EXTENSIONS = new Map([
  ['application/pdf', 'pdf'],
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/webp', 'webp'],
  ['image/heic', 'heic'],
  ['image/heif', 'heif'],
  ['image/avif', 'avif'],
  ['image/gif', 'gif'],
  ['image/bmp', 'bmp'],
]);

/** A page's extension, without the dot. */
export function extensionOf(mime: string): string {
  return EXTENSIONS.get(mime) ?? 'bin';
}

/** A file's name that is valid on every system. Without an extension, a folder's. */
export function safeFileName(title: string, extension?: string): string {
  return withExtension(safeStem(title), extension);
}

export type FileNamer = typeof safeFileName;

/**
 * Names the entries of one folder. A name that it gave before, in any case or Unicode form, gets
 * a number: "Passport.jpg", then "Passport (2).jpg".
 */
export function createFileNamer(): FileNamer {
  const lastNumbers = new Map<string, number>();
  return (title, extension) => {
    const stem = safeStem(title);
    const wished = withExtension(stem, extension);
    let name = wished;
    let number = lastNumbers.get(sameness(wished)) ?? 1;
    while (lastNumbers.has(sameness(name))) {
      number += 1;
      name = withExtension(`${stem} (${number})`, extension);
    }
    lastNumbers.set(sameness(name), 1).set(sameness(wished), number);
    return name;
  };
}

function safeStem(title: string): string {
  const visible = title
    .replace(INVISIBLE, '')
    .replace(SEPARATOR, '-')
    .replace(FORBIDDEN, '')
    .replace(BLANK, ' ')
    .normalize('NFC')
    .replace(OUTER_DOTS_AND_SPACES, '');
  const stem = firstBytes(visible, LONGEST_STEM_BYTES).replace(OUTER_DOTS_AND_SPACES, '');
  return stem === '' || WINDOWS_DEVICE.test(stem) ? `_${stem}` : stem;
}

/** Cuts between characters, so that the text takes at most this many bytes of UTF-8. */
function firstBytes(text: string, most: number): string {
  let kept = '';
  let bytes = 0;
  for (const character of text) {
    const code = character.codePointAt(0) ?? 0;
    bytes += 1 + Number(code > 0x7f) + Number(code > 0x7ff) + Number(code > 0xffff);
    if (bytes > most) break;
    kept += character;
  }
  return kept;
}

function withExtension(stem: string, extension?: string): string {
  return extension ? `${stem}.${extension}` : stem;
}

/** Equal for names that some file system takes for the same, such as "ß", "ẞ" and "SS". */
function sameness(name: string): string {
  return name.toLowerCase().toUpperCase().normalize('NFD');
}
