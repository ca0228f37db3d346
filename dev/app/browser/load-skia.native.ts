/**
 * A phone has Skia linked in. This is a platform file because a development bundle keeps the imports
 * of every `Platform.OS` branch, and CanvasKit's import of "fs" does not resolve for a phone.
 */
export function loadSkia(): Promise<void> {
  return Promise.resolve();
}
