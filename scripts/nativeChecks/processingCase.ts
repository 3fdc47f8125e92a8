/** One call of the Kotlin `processing` package through `ProcessingHarness.kt`. */
export interface ProcessingCase {
  title: string;
  operation: string;
  inputs: number[][];
  expected: number[];
  /** The largest absolute difference allowed for any element. */
  tolerance: number;
  /** How many elements at each end are not compared, for a filter that has no input beyond the ends. */
  marginCount?: number;
}

export function findMismatch(
  { title, expected, tolerance, marginCount = 0 }: ProcessingCase,
  actual: number[],
): string[] {
  if (actual.length !== expected.length) {
    return [`${title}: length=${actual.length}, expected ${expected.length}`];
  }
  const isCompared = (index: number): boolean =>
    index >= marginCount && index < expected.length - marginCount;
  // Negated, so that NaN is a mismatch.
  const index = expected.findIndex(
    (value, i) => isCompared(i) && !(Math.abs(actual[i] - value) <= tolerance),
  );
  return index < 0 ? [] : [`${title}: element ${index} is ${actual[index]}, expected ${expected[index]}`];
}
