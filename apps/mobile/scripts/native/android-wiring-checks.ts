import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  findMatches,
  listAttributeValues,
  MAIN_PATH,
  MOBILE_DIRECTORY,
  readText,
  readXmlFile,
  REPOSITORY_DIRECTORY,
  type AndroidProject,
} from './android-project';

const APP_GRADLE_PATH = 'android/app/build.gradle';
const SNAPSHOT_FORMAT_PATH = 'src/extensions/snapshot-format.ts';
const BRIDGE_SPEC_PATH = 'src/platform/specs/NativeExtensionBridge.ts';

function readMatches(filePath: string, pattern: RegExp): string[] {
  const matches = findMatches(readText(filePath), pattern);
  if (matches.length === 0) throw new Error(`${filePath}: no match for ${pattern}`);
  return matches;
}

function getKotlinPath(fileName: string): string {
  return `${MAIN_PATH}/java/app/mikor/${fileName}`;
}

function compareValues(description: string, actual: string[], expected: string[]): string[] {
  const [actualText, expectedText] = [actual, expected].map((values) => [...new Set(values)].sort().join(', '));
  return actualText === expectedText ? [] : [`${description}: found ${actualText}, expected ${expectedText}`];
}

export function checkClasses(project: AndroidProject): string[] {
  const [namespace] = readMatches(APP_GRADLE_PATH, /namespace "(.+)"/g);
  const classNames = project.kotlinFiles.flatMap(({ text }) =>
    findMatches(text, /^class (\w+)/gm).map((name) => `${findMatches(text, /^package (.+)/gm)[0]}.${name}`),
  );
  // A manifest name without a leading dot belongs to a library.
  const componentNames = listAttributeValues(project.manifest, ['application', 'activity', 'receiver'], 'android:name')
    .filter((name) => name.startsWith('.'))
    .map((name) => namespace + name);
  const configureNames = project.resourceFiles.flatMap((file) =>
    listAttributeValues(file, ['appwidget-provider'], 'android:configure'),
  );
  const intentTargetNames = project.kotlinFiles.flatMap(({ text }) =>
    findMatches(text, /\b(\w+(?:Activity|Provider|Receiver))::class\.java/g),
  );
  return [
    ...componentNames.filter((name) => !classNames.includes(name)).map((name) => `class ${name} does not exist`),
    ...[...configureNames, ...intentTargetNames]
      .filter((name) => !componentNames.some((componentName) => `.${componentName}`.endsWith(`.${name}`)))
      .map((name) => `${project.manifest.filePath}: component ${name} is not declared`),
  ];
}

export function checkFiles(project: AndroidProject): string[] {
  const resolvePaths = (directory: string, paths: string[]) => paths.map((entry) => path.resolve(directory, entry));
  const fontPaths = project.kotlinFiles.flatMap(({ text }) => findMatches(text, /"(fonts\/.+?)"/g));
  const referencedPaths = [
    ...resolvePaths(`${MOBILE_DIRECTORY}/android`, readMatches('android/settings.gradle', /includeBuild\("(.+?)"/g)),
    ...resolvePaths(`${MOBILE_DIRECTORY}/android/app`, readMatches(APP_GRADLE_PATH, /file\("([^$"]+)"/g)),
    ...resolvePaths(REPOSITORY_DIRECTORY, readMatches(APP_GRADLE_PATH, /"\$repositoryDirectory\/([^%"]+)/g)),
    ...resolvePaths(`${MOBILE_DIRECTORY}/assets`, fontPaths),
  ];
  const errors = referencedPaths.filter((entry) => !existsSync(entry)).map((entry) => `${entry} does not exist`);

  const [debugModule] = readMatches(getKotlinPath('MainApplication.kt'), /jsMainModulePath = "(.+)"/g);
  if (!['js', 'ts', 'tsx'].some((extension) => existsSync(`${MOBILE_DIRECTORY}/${debugModule}.${extension}`))) {
    errors.push(`MainApplication.kt: module ${debugModule} does not exist`);
  }
  const [scriptName = ''] = readMatches(APP_GRADLE_PATH, /"run", "(.+?)"/g);
  if (!JSON.parse(readText(`${REPOSITORY_DIRECTORY}/package.json`)).scripts[scriptName]) {
    errors.push(`${APP_GRADLE_PATH}: the root package.json has no script ${scriptName}`);
  }
  return errors;
}

export function checkIdentifiers(): string[] {
  const modulePath = getKotlinPath('bridge/ExtensionBridgeModule.kt');
  const { codegenConfig } = JSON.parse(readText('package.json'));
  return [
    ...compareValues(
      'applicationId, against the namespace',
      readMatches(APP_GRADLE_PATH, /applicationId "(.+)"/g),
      readMatches(APP_GRADLE_PATH, /namespace "(.+)"/g),
    ),
    ...compareValues(
      'MainActivity.kt component name, against app.json',
      readMatches(getKotlinPath('MainActivity.kt'), /getMainComponentName\(\): String = "(.+)"/g),
      [JSON.parse(readText('app.json')).name],
    ),
    ...compareValues(
      `${modulePath} base class, against codegenConfig`,
      readMatches(modulePath, /^import (.+Spec)$/gm),
      [`${codegenConfig.android.javaPackageName}.${path.parse(BRIDGE_SPEC_PATH).name}Spec`],
    ),
    ...compareValues(
      `${modulePath} methods, against ${BRIDGE_SPEC_PATH}`,
      readMatches(modulePath, /override fun (\w+)/g),
      readMatches(BRIDGE_SPEC_PATH, /^ {2}(\w+)\(/gm),
    ),
  ];
}

export function checkSnapshotFormat(): string[] {
  const parserPath = getKotlinPath('widget/SnapshotParser.kt');
  const versionPattern = /SNAPSHOT_FORMAT_VERSION = (\d+)/g;
  const requiredKeys = readMatches(SNAPSHOT_FORMAT_PATH, /^ {2}(\w+):/gm);
  const allKeys = readMatches(SNAPSHOT_FORMAT_PATH, /^ {2}(\w+)\??:/gm);
  return [
    ...compareValues(
      `${parserPath} format version`,
      readMatches(parserPath, versionPattern),
      readMatches(SNAPSHOT_FORMAT_PATH, versionPattern),
    ),
    ...compareValues(
      'Snapshot.kt EntryKind',
      readMatches(getKotlinPath('widget/Snapshot.kt'), /EntryKind \{ (.+) \}/g).flatMap((names) => names.split(', ')),
      findMatches(
        readMatches(SNAPSHOT_FORMAT_PATH, /kind: (.+);/g)
          .join()
          .toUpperCase(),
        /'(\w+)'/g,
      ),
    ),
    ...readMatches(parserPath, /\.get(?!Optional)\w+\("(\w+)"\)/g)
      .filter((key) => !requiredKeys.includes(key))
      .map((key) => `${parserPath}: ${key} is not a required key in ${SNAPSHOT_FORMAT_PATH}`),
    ...readMatches(parserPath, /\.getOptional\w+\("(\w+)"\)/g)
      .filter((key) => !allKeys.includes(key))
      .map((key) => `${parserPath}: ${key} is not a key in ${SNAPSHOT_FORMAT_PATH}`),
  ];
}

/** The manifest merger adds a library's permission silently, so the app's manifest must keep or remove each one. */
export function checkLibraryPermissions(project: AndroidProject): string[] {
  const listedPermissions = listAttributeValues(project.manifest, ['uses-permission'], 'android:name');
  return Object.keys(JSON.parse(readText('package.json')).dependencies).flatMap((packageName) => {
    const manifestPath = `${REPOSITORY_DIRECTORY}/node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
    if (!existsSync(manifestPath)) return [];
    return listAttributeValues(readXmlFile(manifestPath), ['uses-permission'], 'android:name')
      .filter((permission) => !listedPermissions.includes(permission))
      .map((permission) => `${project.manifest.filePath}: declare or remove ${permission}, which ${packageName} adds`);
  });
}
