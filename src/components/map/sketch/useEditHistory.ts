import { useState } from 'react';

import { useObservableValue } from '../../../hooks/useObservableValue.ts';
import { ObservableValue } from '../../../utils/ObservableValue.ts';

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
  // An external store renders before the next event, so the second of two quick taps never builds on a stale value.
  const [state] = useState(() => {
    const initialValues = draftValue === undefined ? [initialValue] : [initialValue, draftValue];
    return new ObservableValue<{ values: Value[]; index: number; preview?: Value }>({
      values: initialValues,
      index: initialValues.length - 1,
    });
  });
  const { values, index, preview } = useObservableValue(state);

  function selectValue(nextValues: Value[], nextIndex: number): void {
    state.setValue({ values: nextValues, index: nextIndex });
    onChange(nextValues[nextIndex]);
  }

  return {
    value: values[index],
    displayedValue: preview ?? values[index],
    canUndo: index > 0,
    canRedo: index < values.length - 1,
    previewValue: (value) => state.setValue({ ...state.getValue(), preview: value }),
    commitValue: (value) => {
      const earlierValues = values.slice(0, index + 1).slice(-MAX_UNDO_COUNT);
      selectValue([...earlierValues, value], earlierValues.length);
    },
    resetValue: (value) => state.setValue({ values: [value], index: 0 }),
    undo: () => selectValue(values, index - 1),
    redo: () => selectValue(values, index + 1),
  };
}
