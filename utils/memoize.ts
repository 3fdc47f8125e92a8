/** Caches the result for the most recent arguments, which are compared by identity. */
export function memoizeLast<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let last: { args: Arguments; result: Result } | undefined;
  return (...args) => {
    if (!last || last.args.some((argument, index) => argument !== args[index]))
      last = { args, result: compute(...args) };
    return last.result;
  };
}
