/** The JSON text of a `Value`. The router sends it without parsing and serializing it again. */
export class SerializedJson<Value> {
  /** Never set. It makes `Value` part of the type. */
  declare readonly brand?: (value: Value) => Value;

  constructor(readonly text: string) {}
}

/** Serializes an object, some of whose fields are already serialized. */
export function serializeFields<Value extends object>(fields: {
  [Key in keyof Required<Value>]: Required<Value>[Key] | SerializedJson<Required<Value>[Key]>;
}): SerializedJson<Value> {
  const fieldTexts = Object.entries(fields).map(
    ([key, value]) =>
      `"${key}":${value instanceof SerializedJson ? value.text : JSON.stringify(value)}`,
  );
  return new SerializedJson(`{${fieldTexts.join()}}`);
}
