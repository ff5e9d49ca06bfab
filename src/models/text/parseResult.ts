/** error is in the user's words. */
export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };
