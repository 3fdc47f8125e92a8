import { findContractProblems, formatFunction } from './contract';
import { KOTLIN_SYNTAX, readNativeContract, SWIFT_SYNTAX } from './nativeContract';
import { KOTLIN_DIRECTORY, readSourceFiles, SWIFT_DIRECTORY } from './sourceFiles';
import { readTypeScriptContract } from './typeScriptContract';

/** Only TypeScript reads these. */
const PLANNING_FIELDS = [
  'TranscodePlan.exportMode',
  'TranscodePlan.estimatedBytes',
  'TranscodePlan.temporaryBytes',
];

/** Expo matches functions and fields by name at run time, and fills a misspelled field with its default. */
export function findBridgeProblems(): string[] {
  const expected = readTypeScriptContract();
  const kotlin = readNativeContract(readSourceFiles(KOTLIN_DIRECTORY, '.kt'), KOTLIN_SYNTAX);
  const swift = readNativeContract(readSourceFiles(SWIFT_DIRECTORY, '.swift'), SWIFT_SYNTAX);
  return [
    ...findContractProblems(expected, kotlin, {
      language: 'Kotlin',
      omittedNames: [...PLANNING_FIELDS, formatFunction('setPlayerColorMatrix', 2, true)],
    }),
    ...findContractProblems(expected, swift, {
      language: 'Swift',
      omittedNames: [...PLANNING_FIELDS, 'colorMatrix'],
    }),
  ];
}
