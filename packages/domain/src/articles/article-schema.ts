import * as v from 'valibot';

import { timestampSchema } from '../records';

export const ARTICLES_PATH = '/articles';

const MAX_ARTICLE_COUNT = 200;
const MAX_BODY_LENGTH = 20_000;

function createRequiredTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.nonEmpty(), v.maxLength(maxLength));
}

/** The app passes links to the system's link handler, so no other scheme is accepted. */
export function isHttpsUrl(url: string): boolean {
  return /^https:\/\/[^\s/]\S*$/.test(url);
}

const slugSchema = v.pipe(v.string(), v.maxLength(80), v.slug());

const sourceSchema = v.object({
  title: createRequiredTextSchema(200),
  publisher: createRequiredTextSchema(120),
  url: v.pipe(v.string(), v.maxLength(500), v.check(isHttpsUrl)),
});
export type Source = v.InferOutput<typeof sourceSchema>;

const ageDaysSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** Inclusive bounds. The age on the birth date is 0 days. */
const ageRangeSchema = v.pipe(
  v.object({ minDays: ageDaysSchema, maxDays: ageDaysSchema }),
  v.check(({ minDays, maxDays }) => minDays <= maxDays, 'minDays must not exceed maxDays'),
);
export type AgeRange = v.InferOutput<typeof ageRangeSchema>;

export const articleSchema = v.object({
  id: slugSchema,
  title: createRequiredTextSchema(120),
  /** The `id` of one of `ARTICLE_TOPICS`, or a topic that only a newer server knows. */
  topic: slugSchema,
  summary: createRequiredTextSchema(200),
  keywords: v.pipe(v.array(createRequiredTextSchema(60)), v.maxLength(40)),
  /** Null for an article that is never suggested by age. */
  suggestedAge: v.nullable(ageRangeSchema),
  /** Holds neither the title nor the sources. */
  bodyMarkdown: createRequiredTextSchema(MAX_BODY_LENGTH),
  sources: v.pipe(v.array(sourceSchema), v.nonEmpty(), v.maxLength(20)),
  updatedAt: timestampSchema,
});
export type Article = v.InferOutput<typeof articleSchema>;

/** The response body of `GET /articles`. */
export const articleLibrarySchema = v.object({
  articles: v.pipe(v.array(articleSchema), v.maxLength(MAX_ARTICLE_COUNT)),
});
