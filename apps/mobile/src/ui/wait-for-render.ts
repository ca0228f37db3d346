/** Yields to the event loop, so that pending renders and touches run before more synchronous work. */
export function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
