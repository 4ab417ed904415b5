import { useState } from 'react';

const MAX_UNDO_COUNT = 200;

export interface EditHistory<Value> {
  value: Value;
  /** The uncommitted value during a drag, otherwise `value`. */
  displayedValue: Value;
  canUndo: boolean;
  canRedo: boolean;
  previewValue: (value: Value | undefined) => void;
  commitValue: (value: Value) => void;
  /** Replaces the whole history, without calling `onChange`. */
  resetValue: (value: Value) => void;
  undo: () => void;
  redo: () => void;
}

/** `draftValue`, when defined, starts as one undoable step after `initialValue`. */
export function useEditHistory<Value>(
  initialValue: Value,
  draftValue: Value | undefined,
  onChange: (value: Value) => unknown,
): EditHistory<Value> {
  const [{ values, index, preview }, setState] = useState<{ values: Value[]; index: number; preview?: Value }>(
    draftValue === undefined ? { values: [initialValue], index: 0 } : { values: [initialValue, draftValue], index: 1 },
  );

  function selectValue(nextValues: Value[], nextIndex: number): void {
    setState({ values: nextValues, index: nextIndex });
    onChange(nextValues[nextIndex]);
  }

  return {
    value: values[index],
    displayedValue: preview ?? values[index],
    canUndo: index > 0,
    canRedo: index < values.length - 1,
    previewValue: (value) => setState((state) => ({ ...state, preview: value })),
    commitValue: (value) => {
      const earlierValues = values.slice(0, index + 1).slice(-MAX_UNDO_COUNT);
      selectValue([...earlierValues, value], earlierValues.length);
    },
    resetValue: (value) => setState({ values: [value], index: 0 }),
    undo: () => selectValue(values, index - 1),
    redo: () => selectValue(values, index + 1),
  };
}
