// Parses the given Objective-C, Swift and Ruby files, and fails on a syntax error. It checks no names or types.
import { readFileSync } from 'node:fs';
import { basename, extname } from 'node:path';

import { Language, Parser, type Node } from 'web-tree-sitter';

const GRAMMAR_BY_FILE_TYPE: Record<string, string> = {
  '.h': 'objc',
  '.m': 'objc',
  '.swift': 'swift',
  '.podspec': 'ruby',
  Podfile: 'ruby',
};

/** Removes what the Objective-C grammar does not know: SDK macros, _Thread_local and four-character codes. */
function simplifyObjectiveC(source: string): string {
  return source
    .replace(/NS_ASSUME_NONNULL_(BEGIN|END)|NS_SWIFT_NAME\(.*\)|_Thread_local/g, '')
    .replace(/'\w{4}'/g, '0');
}

function findErrors(node: Node): Node[] {
  if (node.isError || node.isMissing) return [node];
  return node.children.flatMap((child) => (child?.hasError ? findErrors(child) : []));
}

async function checkFiles(filePaths: string[]): Promise<number> {
  await Parser.init();
  const parser = new Parser();
  const languageByGrammar = new Map<string, Language>();
  let errorCount = 0;

  for (const filePath of filePaths) {
    const grammar = GRAMMAR_BY_FILE_TYPE[extname(filePath) || basename(filePath)];
    if (!grammar) throw new RangeError(`no grammar for filePath=${filePath}`);
    const language =
      languageByGrammar.get(grammar) ??
      (await Language.load(require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`)));
    languageByGrammar.set(grammar, language);

    const source = readFileSync(filePath, 'utf8');
    const tree = parser.setLanguage(language).parse(grammar === 'objc' ? simplifyObjectiveC(source) : source);
    for (const error of findErrors(tree!.rootNode)) {
      console.error(`${filePath}:${error.startPosition.row + 1}: syntax error`);
      errorCount += 1;
    }
  }
  return errorCount;
}

// Exits at once, because V8 would otherwise finish optimizing the large grammars first.
void checkFiles(process.argv.slice(2)).then((errorCount) => process.exit(errorCount === 0 ? 0 : 1));
