/** The outcome of parsing user input. `message` is user text. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; message: string };
