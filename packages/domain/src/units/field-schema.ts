import * as v from 'valibot';

/** Creates the schema of a form field whose state is an object but whose error is one message. */
export function createFieldSchema<Input, Output>(
  findError: (input: Input) => string | null,
  getOutput: (input: Input) => Output,
): v.GenericSchema<Input, Output> {
  return v.pipe(
    v.custom<Input>((input) => typeof input === 'object'),
    v.check(
      (input) => findError(input) === null,
      (issue) => findError(issue.input) ?? '',
    ),
    v.transform(getOutput),
  );
}
