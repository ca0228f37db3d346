import * as v from 'valibot';

import { emptySchema, type Endpoint } from '../api';
import { idSchema } from '../records';
import { emailSchema } from '../text';

export const MAX_CAREGIVER_COUNT = 5;

/** One invitation, with the person on its other side. */
const sharingSchema = v.object({
  id: idSchema,
  isAccepted: v.boolean(),
  email: v.string(),
  /** Null for an invitee until they accept, so an invitation does not reveal who has an account. */
  accountId: v.nullable(idSchema),
  displayName: v.string(),
});
export type Sharing = v.InferOutput<typeof sharingSchema>;

export const familySchema = v.object({
  /** The people whom the caller has invited. */
  caregivers: v.array(sharingSchema),
  /** The owners who have invited the caller. */
  inviters: v.array(sharingSchema),
});
export type Family = v.InferOutput<typeof familySchema>;

const sharingIdSchema = v.object({ sharingId: idSchema });

export const getFamilyEndpoint = {
  method: 'GET',
  path: '/caregivers',
  access: 'parent',
  request: emptySchema,
  response: familySchema,
} satisfies Endpoint;

export const inviteCaregiverEndpoint = {
  method: 'POST',
  path: '/caregivers',
  access: 'parent',
  request: v.object({ email: emailSchema }),
  response: emptySchema,
} satisfies Endpoint;

export const acceptInvitationEndpoint = {
  method: 'POST',
  path: '/caregivers/:sharingId/accept',
  access: 'parent',
  request: sharingIdSchema,
  response: emptySchema,
} satisfies Endpoint;

/** The owner withdraws an invitation or removes a caregiver; the invitee declines or leaves. */
export const endSharingEndpoint = {
  method: 'DELETE',
  path: '/caregivers/:sharingId',
  access: 'parent',
  request: sharingIdSchema,
  response: emptySchema,
} satisfies Endpoint;
