import { parse as parsePbxproj } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const IOS_DIRECTORY = join(__dirname, '../../ios');

/** The fields of project.pbxproj objects that the checks read. Which ones are present depends on `isa`. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  mainGroup?: string;
  target?: string;
  productReference?: string;
  buildConfigurationList?: string;
  buildSettings?: Record<string, string>;
  buildConfigurations?: string[];
  buildPhases?: string[];
  children?: string[];
  dependencies?: string[];
  files?: string[];
  targets?: string[];
}

export interface Target {
  name: string;
  /** Sources and resources, relative to ios/. */
  filePaths: string[];
  /** Build settings per configuration. */
  configurations: Record<string, string>[];
  embeddedTargetNames: string[];
  dependencyNames: string[];
}

export interface IosProject {
  /** The files in the project navigator, relative to ios/, without build products and CocoaPods' output. */
  filePaths: string[];
  targets: Target[];
}

export function readIosFile(path: string): string {
  return readFileSync(join(IOS_DIRECTORY, path), 'utf8');
}

export function readPlist<Content>(path: string): Content {
  return plist.parse(readIosFile(path));
}

/** The first capture group of each match of the global `pattern`. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, group = '']) => group);
}

/** Throws if the project refers to an object that it does not define. */
export function readIosProject(): IosProject {
  const { objects, rootObject } = parsePbxproj(readIosFile('Mikor.xcodeproj/project.pbxproj')) as {
    objects: Record<string, ProjectObject>;
    rootObject: string;
  };

  function getObject(id = ''): ProjectObject {
    const object = objects[id];
    if (!object) throw new Error(`project.pbxproj refers to the undefined object "${id}".`);
    return object;
  }
  listMatches(JSON.stringify(objects), /"([0-9A-F]{24})"/g).forEach((id) => getObject(id));

  const pathsById = new Map<string, string>();
  function collectPaths(id = '', parentPath = ''): void {
    const { isa, path = '', sourceTree, children = [] } = getObject(id);
    if (sourceTree !== '<group>' || path === 'Pods') return;
    if (isa === 'PBXFileReference') pathsById.set(id, join(parentPath, path));
    for (const childId of children) collectPaths(childId, join(parentPath, path));
  }
  const root = getObject(rootObject);
  collectPaths(root.mainGroup);

  function listFileIds(target: ProjectObject, ...phaseTypes: string[]): string[] {
    const phases = (target.buildPhases ?? []).map(getObject).filter((phase) => phaseTypes.includes(phase.isa));
    return phases.flatMap((phase) => phase.files ?? []).flatMap((id) => getObject(id).fileRef ?? []);
  }

  const targetObjects = (root.targets ?? []).map(getObject);
  const targets = targetObjects.map((target) => ({
    name: target.name ?? '',
    filePaths: listFileIds(target, 'PBXSourcesBuildPhase', 'PBXResourcesBuildPhase').flatMap(
      (id) => pathsById.get(id) ?? [],
    ),
    configurations: (getObject(target.buildConfigurationList).buildConfigurations ?? []).map(
      (id) => getObject(id).buildSettings ?? {},
    ),
    embeddedTargetNames: listFileIds(target, 'PBXCopyFilesBuildPhase').flatMap(
      (id) => targetObjects.find((candidate) => candidate.productReference === id)?.name ?? [],
    ),
    dependencyNames: (target.dependencies ?? []).flatMap((id) => getObject(getObject(id).target).name ?? []),
  }));
  return { filePaths: [...pathsById.values()], targets };
}

export function readSwiftSources(target: Target): string {
  return target.filePaths
    .filter((path) => path.endsWith('.swift'))
    .map(readIosFile)
    .join('\n');
}

/** No error if the lists have the same items in any order. */
export function compareLists(subject: string, actual: unknown[], expected: unknown[]): string[] {
  const [actualText, expectedText] = [actual, expected].map((items) => items.map(String).sort().join(', '));
  return actualText === expectedText ? [] : [`${subject}: expected [${expectedText}], found [${actualText}].`];
}
