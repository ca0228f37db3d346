import * as v from 'valibot';

/** Returns null if `text` is not JSON or does not match `schema`. */
export function parseJsonAs<Output>(
  schema: v.GenericSchema<unknown, Output>,
  text: unknown,
): Output | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, { abortEarly: true });
  return result.success ? result.output : null;
}
