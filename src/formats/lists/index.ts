export { collectEntries } from './collectEntries';
export {
  CHOOSABLE_ROLES,
  givesExpiry,
  hasColumn,
  withRole,
  type Column,
  type Companions,
  type List,
  type OpenedLists,
  type Role,
  type Skipped,
} from './list';
export type { OpenOrder } from './dayOrder';
export { firstValues } from './matchColumns';
export { MANIFEST_NAME, openLists } from './openLists';
export { readLists, type ListReading } from './readLists';
export type { Entry } from './readRow';
