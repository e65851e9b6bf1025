import { LIMITS } from './limits';

// What cameras, scanners and messengers call their files.
const MACHINE_WORD =
  /^(img|image|pxl|dsc[fn]?|photo|pic|scan|scanned|camscanner|adobe|doc|document|file|download|attachment|untitled|screenshot|screen|shot|whatsapp|signal|copy)$/i;

/** "car_insurance.pdf" gives "Car insurance". A name that no person chose gives nothing. */
export function titleFromFileName(name: string): string | undefined {
  const stem = /^(.+)\.\w{2,5}$/.exec(name)?.[1]?.normalize('NFC') ?? '';
  const words = stem.replace(/\b[\da-f-]{16,}\b/gi, '').match(/\p{L}{3,}/gu) ?? [];
  if (words.every((word) => MACHINE_WORD.test(word))) return undefined;
  const title = stem.replace(stem.includes(' ') ? /[_\s]+/g : /[_-]+/g, ' ').trim();
  return (title.charAt(0).toUpperCase() + title.slice(1)).slice(0, LIMITS.title);
}
