import { createMessage } from '../i18n/messages.ts';
import {
  allowEmpty,
  createRangeSchema,
  createTextSchema,
  noteSchema,
  photoKeysSchema,
  timestampSchema,
} from './fieldSchemas.ts';

/** The fields of every record that is made on the spot. */
export const observationShape = {
  accuracyM: allowEmpty(createRangeSchema(createMessage('records:fields.gpsAccuracy'), 0, 1_000_000, ' m')),
  note: noteSchema,
  photoKeys: photoKeysSchema,
  observedAt: timestampSchema,
  /** User id of the first author. Server-owned. */
  createdBy: allowEmpty(createTextSchema(createMessage('records:fields.author'))),
};
