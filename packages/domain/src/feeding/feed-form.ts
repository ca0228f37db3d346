import * as v from 'valibot';

import { SIDES } from '../records';
import { noteSchema } from '../text';
import { createOptionalQuantitySchema, MAX_SIDE_SECONDS, type Limits } from '../units';
import { getOnlySide } from './sides';

export const SIDE_LIMITS_SECONDS: Limits = { min: 0, max: MAX_SIDE_SECONDS };

const sideSecondsSchema = v.pipe(
  createOptionalQuantitySchema(SIDE_LIMITS_SECONDS, 'a length'),
  v.transform((seconds) => seconds ?? 0),
);

export const feedFormSchema = v.pipe(
  v.object({
    leftSeconds: sideSecondsSchema,
    rightSeconds: sideSecondsSchema,
    lastSide: v.nullable(v.picklist(SIDES)),
    note: noteSchema,
  }),
  v.forward(
    v.check(
      ({ leftSeconds, rightSeconds }) => leftSeconds + rightSeconds > 0,
      'Enter the minutes for at least one side',
    ),
    ['leftSeconds'],
  ),
  v.transform((feed) => ({
    ...feed,
    lastSide: getOnlySide({ left: feed.leftSeconds, right: feed.rightSeconds }) ?? feed.lastSide,
  })),
);
