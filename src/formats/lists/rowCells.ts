import { VaultError, type ErrorCode } from '@/model/errors';
import { shortened } from '@/model/limits';
import { isYes, saysNoDate } from './cellValues';
import type { Column, Role } from './list';

export interface Cell extends Column {
  index: number;
  value: string;
}

const LONGEST_QUOTE = 40;

/** The filled cells of a row. Each is taken at most once, and the rest become extra details. */
export class RowCells {
  constructor(public left: Cell[]) {}

  has(role: Role): boolean {
    return this.left.some((cell) => cell.role === role);
  }

  /** The first that `read` understands. */
  take<Value>(role: Role, read: (cell: Cell) => Value | undefined): Value | undefined {
    for (const cell of this.left) {
      const value = cell.role === role ? read(cell) : undefined;
      if (value === undefined) continue;
      this.drop((each) => each === cell);
      return value;
    }
    return undefined;
  }

  takeAll<Value>(role: Role, read: (cell: Cell) => Value | undefined): Value[] {
    const values = this.left.map((cell) => (cell.role === role ? read(cell) : undefined));
    this.left = this.left.filter((_, place) => values[place] === undefined);
    return values.filter((value) => value !== undefined);
  }

  takeText(role: Role): string | undefined {
    return this.take(role, ({ value }) => value);
  }

  takeFlag(role: Role): boolean {
    return isYes(this.takeText(role) ?? '');
  }

  drop(isUnwanted: (cell: Cell) => boolean): void {
    this.left = this.left.filter((cell) => !isUnwanted(cell));
  }

  /** For a value that matters too much to pass as an extra detail. */
  refuseUnread(role: Role, code: ErrorCode): void {
    const cell = this.left.find((each) => each.role === role && !saysNoDate(each.value));
    if (!cell) return;
    throw new VaultError(code, { column: cell.name, value: shortened(cell.value, LONGEST_QUOTE) });
  }
}
