import type { FastifyInstance } from 'fastify';

import { HttpError } from './http-error';

export const MAX_JSON_DEPTH = 32;
/** A full push has about 25,000. */
export const MAX_JSON_VALUE_COUNT = 250_000;

function isEscaped(json: string, index: number): boolean {
  let backslashCount = 0;
  while (json[index - backslashCount - 1] === '\\') {
    backslashCount += 1;
  }
  return backslashCount % 2 === 1;
}

/** Returns `json.length` if the string that opens at `openingIndex` is unterminated. */
function findClosingQuote(json: string, openingIndex: number): number {
  let index = json.indexOf('"', openingIndex + 1);
  while (index !== -1 && isEscaped(json, index)) {
    index = json.indexOf('"', index + 1);
  }
  return index === -1 ? json.length : index;
}

/** Counts a value for each container and each comma. It leaves syntax errors to the parser. */
function findLimitViolation(json: string): string | null {
  let depth = 0;
  let valueCount = 0;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === '"') {
      index = findClosingQuote(json, index);
    } else if (character === '{' || character === '[') {
      depth += 1;
      valueCount += 1;
    } else if (character === '}' || character === ']') {
      depth -= 1;
    } else if (character === ',') {
      valueCount += 1;
    }
    if (depth > MAX_JSON_DEPTH) {
      return `The request body must nest at most ${MAX_JSON_DEPTH} levels`;
    }
    if (valueCount > MAX_JSON_VALUE_COUNT) {
      return `The request body must hold at most ${MAX_JSON_VALUE_COUNT} values`;
    }
  }
  return null;
}

/** Checks the limits before parsing, which blocks the event loop for seconds on millions of values. */
export function registerJsonParser(app: FastifyInstance): void {
  // Refusing a "__proto__" or "constructor" key would let one record block every push of its phone.
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      const violation = findLimitViolation(body);
      if (violation === null) {
        void parseJson(request, body, done);
      } else {
        done(new HttpError(400, 'invalid_request', violation));
      }
    },
  );
}
