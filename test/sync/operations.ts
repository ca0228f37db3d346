import {
  buildCreateChange,
  buildDeleteChange,
  buildFinishTimerChanges,
  buildUpdateChange,
  startFeedTimer,
  switchFeedTimerSide,
} from '@baby-tracker/domain';
import { listActiveTimers } from '@baby-tracker/mobile/src/database/record-queries';

import { normalizeRecords, type Phone } from './phone';
import type { Simulation } from './simulation';
import { buildBaby, buildBottle, buildFeed, buildPumpSession } from '../support/build-entries';
import { TEST_BABY_ID } from '../support/build-record';

const INVALID_AMOUNT_ML = 600;

interface OperationContext {
  simulation: Simulation;
  phone: Phone;
  /** Selects one of the records to which the operation applies. Without any, it does nothing. */
  targetIndex: number;
}

async function createRecord(
  { simulation, phone }: OperationContext,
  content,
  id = simulation.createId(),
) {
  const scope =
    content.type === 'pump_session'
      ? { ownerId: phone.accountId, babyId: null }
      : { ownerId: simulation.fixture.owner.id, babyId: TEST_BABY_ID };
  simulation.model.createRecord(phone, { id, ...scope, ...content });
  await phone.store.applyChanges([buildCreateChange(id, scope, content)]);
}

export async function editRecord(
  { simulation, phone }: Omit<OperationContext, 'targetIndex'>,
  record,
  fields,
) {
  simulation.model.editRecord(phone, record, fields);
  await phone.store.applyChanges([buildUpdateChange(record, fields)]);
}

async function findTarget({ phone, targetIndex }: OperationContext, isCandidate) {
  const candidates = (await phone.listRecords()).filter(isCandidate);
  return candidates[targetIndex % candidates.length];
}

async function findActiveTimer({ phone }: OperationContext) {
  return normalizeRecords(await listActiveTimers(phone.store.reader, 'feed_timer'))[0];
}

async function setBottleAmount(context: OperationContext, amountMl: number) {
  const bottle = await findTarget(context, ({ type }) => type === 'bottle');
  if (bottle) {
    await editRecord(context, bottle, { payload: { amountMl } });
  }
}

export function createBaby(context: OperationContext) {
  return createRecord(context, buildBaby(), TEST_BABY_ID);
}

/** What a person does on a phone. Each operation is applied to the phone's store and to the model. */
export const OPERATIONS = {
  createBottle: (context) => createRecord(context, buildBottle()),
  createInvalidBottle: (context) =>
    createRecord(context, buildBottle({ amountMl: INVALID_AMOUNT_ML })),
  createPumpSession: (context) => createRecord(context, buildPumpSession()),
  setValidAmount: (context) => setBottleAmount(context, 100 + context.targetIndex),
  setInvalidAmount: (context) => setBottleAmount(context, INVALID_AMOUNT_ML),

  /** On a tombstone, this is the Undo of a deletion. */
  async editTime(context) {
    const record = await findTarget(context, () => true);
    await editRecord(context, record, { occurredAt: context.phone.getNow() });
  },

  async deleteRecord(context) {
    const { simulation, phone } = context;
    const record = await findTarget(
      context,
      ({ type, deletedAt }) => type !== 'baby' && deletedAt === null,
    );
    if (record) {
      simulation.model.deleteRecord(phone, record);
      await phone.store.applyChanges([buildDeleteChange(record)]);
    }
  },

  startTimer(context) {
    const { simulation, phone } = context;
    return createRecord(context, startFeedTimer(simulation.createId(), 'left', phone.getNow()));
  },

  async switchTimerSide(context) {
    const timer = await findActiveTimer(context);
    if (timer) {
      const { payload } = switchFeedTimerSide(timer, context.phone.getNow());
      await editRecord(context, timer, { payload });
    }
  },

  async stopTimer(context) {
    const { simulation, phone } = context;
    const timer = await findActiveTimer(context);
    if (timer) {
      const { ownerId, babyId, payload } = timer;
      const feed = buildFeed({ note: `Stopped by ${phone.clientId}` });
      simulation.model.createRecord(phone, { ownerId, id: payload.entryId, babyId, ...feed });
      simulation.model.deleteRecord(phone, timer);
      await phone.store.applyChanges(buildFinishTimerChanges(timer, feed));
    }
  },
} satisfies Record<string, (context: OperationContext) => Promise<void>>;
