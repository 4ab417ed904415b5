import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { IDLE_TASK_STATUS, type TaskStatus } from '../../api/retryingTask.ts';

export type TaskName = 'push' | 'pull' | 'upload';

export interface SyncSliceState {
  /** Whether the device has a network. */
  isConnected: boolean;
  tasks: Record<TaskName, TaskStatus>;
  editorNamesByRecordId: Record<string, string | undefined>;
}

const initialState: SyncSliceState = {
  isConnected: true,
  tasks: { push: IDLE_TASK_STATUS, pull: IDLE_TASK_STATUS, upload: IDLE_TASK_STATUS },
  editorNamesByRecordId: {},
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
    taskStatusChanged(state, { payload }: PayloadAction<{ name: TaskName; status: TaskStatus }>) {
      state.tasks[payload.name] = payload.status;
    },
    editorChanged(state, { payload }: PayloadAction<{ recordId: string; editorName: string | undefined }>) {
      if (payload.editorName === undefined) delete state.editorNamesByRecordId[payload.recordId];
      else state.editorNamesByRecordId[payload.recordId] = payload.editorName;
    },
    syncStopped: () => initialState,
  },
});

export const { connectionChanged, taskStatusChanged, editorChanged, syncStopped } = syncSlice.actions;
