import { captures, type Files } from '../files';
import { readXcodeProject, TARGETS } from '../xcodeProject';

/** Xcode's numbers for where a copy phase puts its files. */
const PLUG_INS = 13;
const PRODUCTS = 16;

export function* checkXcodeTargets(files: Files) {
  const targetNamed = readXcodeProject(files);
  for (const { name, folders, host } of TARGETS) {
    const { sources, resources, product } = targetNamed(name);
    const inFolders = (endings: string) =>
      folders.flatMap(folder => files.find(`${folder}/*.{${endings}}`));

    for (const path of inFolders('swift,m,mm')) {
      if (!sources.includes(path)) yield `${name} does not compile ${path}`;
    }
    for (const path of inFolders('xcassets,xcstrings,xcprivacy,ttf')) {
      if (!resources.includes(path)) yield `${name} does not bundle ${path}`;
    }
    for (const path of [...sources, ...resources]) {
      if (files.find(path).length === 0)
        yield `${name} needs the missing ${path}`;
    }
    const code = sources.flatMap(files.find).map(files.text).join('\n');
    if (captures(code, /^(@main)$/gm).length !== 1) {
      yield `${name} must have exactly one @main`;
    }

    if (!host) continue;
    const carrier = targetNamed(host);
    const folder = product.endsWith('.appex') ? PLUG_INS : PRODUCTS;
    if (!carrier.copiedTo(folder).includes(product)) {
      yield `${host} does not embed ${product}`;
    }
    if (!carrier.dependencies.includes(name)) {
      yield `${host} does not depend on ${name}`;
    }
  }
}
