/** The names that cross the bridge, as one language declares them. */
export interface Contract {
  moduleName: string;
  /** In the form of `formatFunction`. */
  functions: string[];
  events: string[];
  /** `Record.field`. */
  fields: string[];
  props: string[];
  errorCodes: string[];
}

export interface Platform {
  language: string;
  /** Names that TypeScript declares and this platform leaves out on purpose. */
  omittedNames: string[];
}

export function formatFunction(name: string, parameterCount: number, isAsync: boolean): string {
  return `${isAsync ? 'async ' : ''}${name}/${parameterCount}`;
}

export function findContractProblems(
  expected: Contract,
  actual: Contract,
  { language, omittedNames }: Platform,
): string[] {
  const problems: string[] = [];
  if (actual.moduleName !== expected.moduleName) {
    problems.push(`${language} names the module "${actual.moduleName}", expected "${expected.moduleName}"`);
  }
  for (const kind of ['functions', 'events', 'fields', 'props', 'errorCodes'] as const) {
    const unknownNames = actual[kind].filter((name) => !expected[kind].includes(name));
    problems.push(...unknownNames.map((name) => `${language} ${kind}: "${name}" is not in TypeScript`));

    // Native code reports only some of the app's error codes.
    if (kind === 'errorCodes') continue;
    const missingNames = expected[kind].filter(
      (name) => !actual[kind].includes(name) && !omittedNames.includes(name),
    );
    problems.push(...missingNames.map((name) => `${language} ${kind}: "${name}" is missing`));
  }
  return problems;
}
