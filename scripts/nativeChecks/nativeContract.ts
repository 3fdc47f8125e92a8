import { type Contract, formatFunction } from './contract';
import type { SourceFile } from './sourceFiles';

/** Expo's module definitions read almost the same in both languages. These patterns are what differs. */
interface Syntax {
  /** Captures the parameter list from the text after a closure's opening brace. */
  parameters: RegExp;
  /** Captures a record's name and the text that holds its fields. */
  record: RegExp;
}

export const KOTLIN_SYNTAX: Syntax = {
  parameters: /^ ([^\n{]*?) ->/,
  record: /class (\w+)\(((?:(?!\bclass\b)[\s\S])*?)\) :\s+Record\b/g,
};

export const SWIFT_SYNTAX: Syntax = {
  parameters: /^\s*(?:\[[^\]]*\]\s*)?\(([^)]*)\)/,
  record: /struct (\w+): Record \{([\s\S]*?)\n\}/g,
};

const FUNCTION_PATTERN = /\b(Async)?Function(?:<\w+>)?\("(\w+)"\)[^{]*\{/g;
const ERROR_CODE_ENUM_PATTERN = /enum (?:class )?\w*ErrorCode\b[^{]*\{([^}]*)\}/;

function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

/** A trailing `Promise` parameter is supplied by Expo, not by the caller. */
function countParameters(parameterList: string): number {
  return findCaptures(parameterList, /\w+: ([\w[]+)/g).filter((type) => type !== 'Promise').length;
}

export function readNativeContract(files: SourceFile[], syntax: Syntax): Contract {
  const text = files.map((file) => file.text.replace(/^\s*\/\/.*$/gm, '')).join('\n');
  const eventNames = [
    ...findCaptures(/\bEvents\(([^)]*)\)/.exec(text)?.[1] ?? '', /"(\w+)"/g),
    ...findCaptures(text, /\bsendEvent\("(\w+)"/g),
  ];

  return {
    moduleName: /\bName\("(\w+)"\)/.exec(text)?.[1] ?? '',
    functions: [...text.matchAll(FUNCTION_PATTERN)].map((match) => {
      const parameterList = syntax.parameters.exec(text.slice(match.index + match[0].length))?.[1] ?? '';
      return formatFunction(match[2], countParameters(parameterList), match[1] !== undefined);
    }),
    events: [...new Set(eventNames)],
    fields: [...text.matchAll(syntax.record)].flatMap(([, recordName, body]) =>
      findCaptures(body, /@Field var (\w+)/g).map((fieldName) => `${recordName}.${fieldName}`),
    ),
    props: findCaptures(text, /\bProp\("(\w+)"\)/g),
    errorCodes: findCaptures(ERROR_CODE_ENUM_PATTERN.exec(text)?.[1] ?? '', /"(\w+)"/g),
  };
}
