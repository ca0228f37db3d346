import * as v from 'valibot';

/** A small value that belongs to one account on one phone, and does not sync. */
export interface LocalValue<Value> {
  key: string;
  schema: v.GenericSchema<unknown, Value>;
  /** Applies when nothing is stored, or what is stored does not match `schema`. */
  defaultValue: Value;
}

export const CLIENT_ID: LocalValue<string> = {
  key: 'clientId',
  schema: v.string(),
  defaultValue: '',
};

/** The server's time minus the phone's, as of the last sync. */
export const SERVER_CLOCK_OFFSET_MS: LocalValue<number> = {
  key: 'serverClockOffsetMs',
  schema: v.number(),
  defaultValue: 0,
};
