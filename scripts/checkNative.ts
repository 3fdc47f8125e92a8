import { findBridgeProblems } from './nativeChecks/bridge';
import { findKotlinProcessingProblems } from './nativeChecks/kotlinProcessing';
import { findMedia3VersionProblems } from './nativeChecks/media3Version';
import { KOTLIN_DIRECTORY, readSourceFiles, SWIFT_DIRECTORY } from './nativeChecks/sourceFiles';
import { findSwiftSyntaxProblems } from './nativeChecks/swiftSyntax';
import { runChecks } from './runChecks';
import { runCommand } from './runCommand';

void runChecks({
  ktlint: () => {
    runCommand('ktlint', ['--relative', `${KOTLIN_DIRECTORY}/**/*.kt`]);
    return [];
  },
  swift: () => findSwiftSyntaxProblems(readSourceFiles(SWIFT_DIRECTORY, '.swift')),
  contract: findBridgeProblems,
  media3: findMedia3VersionProblems,
  processing: findKotlinProcessingProblems,
});
