import type { Collection } from '@/model/collection';

/** What `pack` got from one kind of input. */
export interface Source extends Collection {
  /** Each file or row that could not be taken. */
  skipped: { place: string; reason: string }[];
}
