import { readSourceFiles, SWIFT_DIRECTORY } from './nativeChecks/sourceFiles';
import { findSwiftSyntaxProblems } from './nativeChecks/swiftSyntax';
import { runChecks } from './runChecks';

void runChecks({
  swift: () => findSwiftSyntaxProblems(readSourceFiles(SWIFT_DIRECTORY, '.swift')),
});
