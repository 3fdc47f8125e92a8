/** Returns one line for each problem found. */
export type Check = () => string[] | Promise<string[]>;

/** Runs the checks named on the command line, or all of them, and sets a non-zero exit code on any problem. */
export async function runChecks(checks: Record<string, Check>): Promise<void> {
  const requestedNames = process.argv.slice(2);
  for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(checks)) {
    const problems = await collectProblems(checks, name);
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
    for (const problem of problems) {
      console.log(`  ${problem}`);
      process.exitCode = 1;
    }
  }
}

async function collectProblems(checks: Record<string, Check>, name: string): Promise<string[]> {
  if (!Object.hasOwn(checks, name)) {
    return [`Unknown check. Expected one of: ${Object.keys(checks).join(', ')}.`];
  }
  try {
    return await checks[name]();
  } catch (error) {
    return [error instanceof Error ? error.message : String(error)];
  }
}
