import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import type { SourceFile } from './sourceFiles';

registerDynamicLanguage({ swift });

/** The parser recovers from a missing token, such as a closing brace, by inserting an empty leaf. */
function isInvalidNode(node: SgNode): boolean {
  const { start, end } = node.range();
  return (
    node.kind() === 'ERROR' || (node.isLeaf() && start.index === end.index && node.kind() !== 'source_file')
  );
}

function findInvalidNodes(node: SgNode): SgNode[] {
  return isInvalidNode(node) ? [node] : node.children().flatMap(findInvalidNodes);
}

export function findSwiftSyntaxProblems(files: SourceFile[]): string[] {
  return files.flatMap(({ filePath, text }) =>
    findInvalidNodes(parse('swift', text).root()).map((node) => {
      const { line, column } = node.range().start;
      const cause = node.text() ? `unexpected "${node.text().split('\n')[0]}"` : `missing "${node.kind()}"`;
      return `${filePath}:${line + 1}:${column + 1}: ${cause}`;
    }),
  );
}
