import type { AppThunk } from './storeTypes.ts';

/** Runs `thunk` and sends its error to the crash reporter, for writes whose outcome no screen shows. */
export function reportFailure(thunk: AppThunk): AppThunk {
  return (dispatch, _getState, { services }) => dispatch(thunk).catch(services.crashReporter.recordError);
}
