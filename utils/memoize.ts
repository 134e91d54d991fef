/** Caches the latest result of `compute`, comparing arguments by identity. */
export function memoizeLatest<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let latest: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!latest || latest.args.some((argument, index) => argument !== args[index])) {
      latest = { args, result: compute(...args) };
    }
    return latest.result;
  };
}
