import { join } from 'node:path';
import { parse } from '@bacons/xcode/json';
import type { Files } from './files';

/** The fields that are read, of whichever kind of object. */
interface Node {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  mainGroup?: string;
  targets?: string[];
  target?: string;
  dependencies?: string[];
  productReference?: string;
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  dstSubfolderSpec?: number;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, unknown>;
}

export const CONFIGURATIONS = ['Debug', 'Release'];

/** Each target with the folders that it is built from, and the target that carries it. */
export const TARGETS: { name: string; folders: string[]; host?: string }[] = [
  {
    name: 'PRTracker',
    folders: ['ios/PRTracker', 'ios/Shared', 'assets/fonts'],
  },
  {
    name: 'PRTrackerWidget',
    folders: ['ios/Widget', 'ios/Faces', 'ios/Shared'],
    host: 'PRTracker',
  },
  {
    name: 'PRTrackerWatch',
    folders: ['ios/Watch', 'ios/Faces', 'ios/Shared'],
    host: 'PRTracker',
  },
  {
    name: 'PRTrackerComplication',
    folders: ['ios/Complication', 'ios/Faces', 'ios/Shared'],
    host: 'PRTrackerWatch',
  },
];

/** Gives the project's targets by name. Throws if it does not parse or refers to something that it lacks. */
export function readXcodeProject(files: Files) {
  const project = parse(files.text('ios/PRTracker.xcodeproj/project.pbxproj'));
  const objects = project.objects as unknown as Record<string, Node>;
  const node = (id = '') => {
    const found = objects[id];
    if (!found) throw new Error(`The Xcode project lacks object ${id}`);
    return found;
  };
  const nodes = (ids: string[] = []) => ids.map(node);
  const root = node(project.rootObject);

  const paths = new Map<Node, string>();
  const place = (entry: Node, parent: string) => {
    const path = join(parent, entry.path ?? '');
    if (entry.sourceTree === '<group>') paths.set(entry, path);
    nodes(entry.children).forEach(child => place(child, path));
  };
  place(node(root.mainGroup), 'ios');

  const settingsOf = (owner: Node, configuration: string) =>
    nodes(node(owner.buildConfigurationList).buildConfigurations).find(
      ({ name }) => name === configuration,
    )?.buildSettings;

  return (name: string) => {
    const target = nodes(root.targets).find(entry => entry.name === name);
    if (!target) throw new Error(`The Xcode project lacks target ${name}`);
    const membersOf = (wanted: (phase: Node) => boolean) =>
      nodes(target.buildPhases)
        .filter(wanted)
        .flatMap(phase => nodes(phase.files))
        .map(({ fileRef }) => node(fileRef))
        .map(file => paths.get(file) ?? file.path ?? '');
    return {
      product: node(target.productReference).path ?? '',
      dependencies: nodes(target.dependencies).map(
        dependency => node(dependency.target).name,
      ),
      sources: membersOf(({ isa }) => isa === 'PBXSourcesBuildPhase'),
      resources: membersOf(({ isa }) => isa === 'PBXResourcesBuildPhase'),
      copiedTo: (folder: number) =>
        membersOf(({ dstSubfolderSpec }) => dstSubfolderSpec === folder),
      /** Replaces each `$(SETTING)` in a text. */
      expand: function expand(text: unknown, configuration: string): string {
        const settings = {
          ...settingsOf(root, configuration),
          ...settingsOf(target, configuration),
        };
        return String(text ?? '').replace(/\$\((\w+)\)/g, (_, key: string) =>
          expand(settings[key], configuration),
        );
      },
    };
  };
}
