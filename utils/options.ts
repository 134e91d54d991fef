export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

/** Returns an option for each of `values`, labelled from `labels` or else by the value itself. */
export function buildOptions<Value extends string>(
  values: readonly Value[],
  labels?: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels?.[value] ?? value }));
}

/** Removes `value` from `values` if it is there, and otherwise appends it. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
