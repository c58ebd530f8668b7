const RECORD_PATH_PATTERN = /^\/(order\/|result\/|appointments\?id=)[0-9a-f-]{36}$/;

/** A notification's data comes from outside the app, so it may open only these record screens. */
export function isRecordPath(path: unknown): path is string {
  return typeof path === 'string' && RECORD_PATH_PATTERN.test(path);
}
