import type { Skipped } from '@/formats/lists';
import type { Collection } from '@/model/collection';

/** What `pack` got from one kind of input. */
export interface Source extends Collection {
  skipped: Skipped[];
}
