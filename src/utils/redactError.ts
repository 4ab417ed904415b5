/** Keeps an error's type and stack frames. The message is dropped, since it may quote names, notes or positions. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`A value of type ${typeof error} was thrown`);
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(error.name), { name: error.name, stack: [error.name, ...frames].join('\n') });
}
