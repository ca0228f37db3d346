export const ROWS_PER_STEP = 500;

/** Receives a fraction from 0 to 1. The work waits for the promise, so a screen can render. */
export type ProgressListener = (fraction: number) => Promise<void>;

export function finishSteps<Result>(steps: Generator<number, Result>): Result {
  let step = steps.next();
  while (step.done !== true) {
    step = steps.next();
  }
  return step.value;
}

export async function runSteps<Result>(
  steps: Generator<number, Result>,
  onProgress: ProgressListener,
): Promise<Result> {
  let step = steps.next();
  while (step.done !== true) {
    await onProgress(step.value);
    step = steps.next();
  }
  return step.value;
}

/** Maps the progress of one phase onto the interval from `start` to `end` of the whole. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}
