type FormValues = Record<string, unknown>;

/** The version of a record that a form was opened on. */
export interface FormBase {
  values: FormValues;
  changeId: string | null;
}

interface FormChanges<StoredRecord> {
  /** The record as it is now, which a colleague may have changed since `base`. */
  record: StoredRecord;
  recordValues: FormValues;
  base: FormBase;
  formValues: FormValues;
  /** `formValues` after parsing, keyed by the record's field names. */
  output: FormValues;
}

export function findChangedFields(values: FormValues, previousValues: FormValues): string[] {
  return Object.keys(values).filter(
    (name) =>
      values[name] !== previousValues[name] && JSON.stringify(values[name]) !== JSON.stringify(previousValues[name]),
  );
}

/**
 * Applies only the changed fields, so that untouched numbers keep their precision and a colleague's edit of another
 * field survives. When both changed one field, the result carries `base.changeId`, and the server reports the conflict.
 * A deleted `record` is restored.
 */
export function applyFormChanges<StoredRecord extends { changeId: string | null }>({
  record,
  recordValues,
  base,
  formValues,
  output,
}: FormChanges<StoredRecord>): StoredRecord {
  const changedFields = findChangedFields(formValues, base.values);
  const hasConflict = findChangedFields(recordValues, base.values).some((name) => changedFields.includes(name));
  return {
    ...record,
    ...Object.fromEntries(changedFields.map((name) => [name, output[name]])),
    ...('deleted' in record && { deleted: false }),
    changeId: hasConflict ? base.changeId : record.changeId,
  };
}
