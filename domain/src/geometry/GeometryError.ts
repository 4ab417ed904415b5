import type { Position } from 'geojson';

import type { Message } from '../i18n/messages.ts';
import { RuleError } from '../RuleError.ts';

/** A RuleError that the map can mark at `positions`. */
export class GeometryError extends RuleError {
  readonly positions: Position[];

  constructor(code: string, message: Message | string, positions: Position[] = []) {
    super(code, message, 'geometry');
    this.positions = positions;
  }
}

/** The result of `operation`, or null when it throws GeometryError. */
export function catchGeometryError<Result>(operation: () => Result): Result | null {
  try {
    return operation();
  } catch (error) {
    if (error instanceof GeometryError) return null;
    throw error;
  }
}
