import kotlin from '@ast-grep/lang-kotlin';
import ruby from '@ast-grep/lang-ruby';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import type { Files } from '../files';

registerDynamicLanguage({ kotlin, ruby, swift });

/** The parser recovers by marking an error, or by making up an empty token. */
const firstFault = (node: SgNode): SgNode | undefined =>
  node.kind() === 'ERROR' || node.text() === ''
    ? node
    : node.children().map(firstFault).find(Boolean);

function parseCode(language: string, source: string) {
  const fault = firstFault(parse(language, source).root());
  if (fault) throw new Error(`line ${fault.range().start.line + 1}`);
}

export function* checkSyntax(files: Files) {
  const parsers: Record<string, (path: string) => unknown> = {
    '*.swift': path => parseCode('swift', files.text(path)),
    '*.kt': path => parseCode('kotlin', files.text(path)),
    Podfile: path => parseCode('ruby', files.text(path)),
    '*.{xml,xcscheme,plist,entitlements,xcprivacy}': files.xml,
    '*.{plist,entitlements,xcprivacy}': files.plist,
    '*.{json,xcstrings}': path => JSON.parse(files.text(path)),
  };
  for (const [pattern, parser] of Object.entries(parsers)) {
    for (const path of files.find(`{ios,android}/**/${pattern}`)) {
      try {
        parser(path);
      } catch (error) {
        yield `${path} does not parse: ${(error as Error).message}`;
      }
    }
  }
}
