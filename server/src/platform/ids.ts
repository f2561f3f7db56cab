import { v7 } from 'uuid';

/** Ids sort by creation, which keeps indexes compact and orders records of the same millisecond. */
export function newId(): string {
  return v7();
}
