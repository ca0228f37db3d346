import { randomUUID } from 'node:crypto';

import { createSampleRecords } from '@baby-tracker/dev/app/sample-data/sample-records';
import type { Payload, RecordContent } from '@baby-tracker/domain';

import type { Phone } from './phone';
import { buildBaby, TEST_NOW, TEST_REGION } from '../../support/build-entries';
import { buildRecord, TEST_BABY_ID, TWIN_BABY_ID } from '../../support/build-record';
import { pullRecords, pushRecords } from '../../support/server-records';
import type { TestAccount, TestServer } from '../../support/test-server';

interface ParentOptions {
  email?: string;
  baby?: Partial<Payload<'baby'>>;
  /** Entries and timers of the baby. */
  contents?: RecordContent[];
  /** Makes the baby this many days old, with sample entries for each day. */
  sampleDayCount?: number;
}

/** Creates a parent on the server whose baby, Mia, has the ID `TEST_BABY_ID`. */
export async function createParent(
  server: TestServer,
  { email = 'parent@example.com', baby, contents = [], sampleDayCount }: ParentOptions = {},
) {
  const account = await server.createAccount({ email });
  const babyRecords =
    sampleDayCount === undefined
      ? [buildRecord(account.id, buildBaby(baby))]
      : createSampleRecords({
          ownerId: account.id,
          babyId: TEST_BABY_ID,
          baby,
          dayCount: sampleDayCount,
          now: TEST_NOW,
          timeZone: TEST_REGION.timeZone,
          createId: randomUUID,
        });
  await pushRecords(server, account, [
    ...babyRecords,
    ...contents.map((content) => buildRecord(account.id, content)),
  ]);
  return account;
}

/** Adds a second baby, Leo, with the ID `TWIN_BABY_ID`. */
export async function addTwin(
  server: TestServer,
  account: TestAccount,
  baby?: Partial<Payload<'baby'>>,
) {
  await pushRecords(server, account, [
    buildRecord(account.id, buildBaby({ name: 'Leo', ...baby }), { id: TWIN_BABY_ID }),
  ]);
}

/** Returns the records of `type` on the server that are not deleted. Use it with `expect.poll`. */
export async function listServerRecords(server: TestServer, account: TestAccount, type: string) {
  return (await pullRecords(server, account)).filter(
    (record) => record.type === type && record.deletedAt === null,
  );
}

export async function requestCode(phone: Phone, email: string) {
  await phone.fillField('E-mail', email);
  await phone.tapButton('Send me a code');
  await phone.getByRole('textbox', 'Sign-in code').waitFor();
}

/** Signs in from the Welcome screen with the code that arrives over SMTP. */
export async function signIn(phone: Phone, server: TestServer, email: string) {
  await requestCode(phone, email);
  await phone.fillField('Sign-in code', server.inbox.findSignInCode(email));
}
