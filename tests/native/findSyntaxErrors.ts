import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';

registerDynamicLanguage({kotlin, swift});

/** The parser marks unexpected text as ERROR, and inserts an empty token for a missing one. */
function collectErrorNodes(node) {
  const isMissingToken = node.isLeaf() && !node.isNamed() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken ? [node] : node.children().flatMap(collectErrorNodes);
}

/** Parses `source` as `kotlin` or `swift`. It finds syntax errors, not type or API errors. */
export function findSyntaxErrors(language, source) {
  return collectErrorNodes(parse(language, source).root()).map(
    node => `line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`,
  );
}
