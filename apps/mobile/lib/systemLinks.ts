/**
 * Drops the query of a link from outside the app. Otherwise any web page could start the
 * microphone or the camera through the chat's `input` parameter.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(/\?.*/s, '');
}
