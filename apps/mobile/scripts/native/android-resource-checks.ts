import path from 'node:path';
import { findMatches, listAttributeValues, MAIN_PATH, type AndroidProject, type XmlFile } from './android-project';

/** Resources of AppCompat and react-native-bootsplash. */
const LIBRARY_RESOURCE_PATTERN = /^\w+\/(abc_|Theme\.AppCompat\.|Theme\.BootSplash$)/;

/** The views that RemoteViews inflates on every supported Android version, without the collection views. */
const REMOTE_VIEW_TAG_NAMES = new Set([
  ...['include', 'FrameLayout', 'GridLayout', 'LinearLayout', 'RelativeLayout'],
  ...['Button', 'Chronometer', 'ImageButton', 'ImageView', 'ProgressBar', 'TextClock', 'TextView', 'ViewFlipper'],
]);

function getDirectoryName(filePath: string): string {
  return path.basename(path.dirname(filePath));
}

function listValues(project: AndroidProject, directoryName: string) {
  return project.resourceFiles
    .filter((file) => getDirectoryName(file.filePath) === directoryName)
    .flatMap((file) => file.elements[0]?.children ?? []);
}

function listViewIds(layout: XmlFile): string[] {
  return layout.elements.flatMap((element) => findMatches(element.attributes['android:id'] ?? '', /^@\+id\/(\w+)/g));
}

/** As `type/name`. A value counts only in the default configuration, which every device falls back to. */
function listDefinedResources(project: AndroidProject): string[] {
  const fileResources = project.resourcePaths.map(
    (filePath) => `${getDirectoryName(filePath).split('-')[0]}/${path.parse(filePath).name}`,
  );
  const values = listValues(project, 'values').map((value) => `${value.tagName}/${value.attributes.name}`);
  const viewIds = project.resourceFiles.flatMap(listViewIds).map((viewId) => `id/${viewId}`);
  return [...fileResources, ...values, ...viewIds];
}

function listXmlReferences(file: XmlFile): string[] {
  const values = file.elements.flatMap((element) => [element.text, ...Object.values(element.attributes)]);
  const parentStyles = listAttributeValues(file, ['style'], 'parent').map((styleName) => `style/${styleName}`);
  return [...values.flatMap((value) => findMatches(value, /^@(\w+\/[\w.]+)$/g)), ...parentStyles];
}

function listKotlinReferences(text: string): string[] {
  return findMatches(text, /(?<![\w.])R\.(\w+\.\w+)/g).map((reference) => reference.replace('.', '/'));
}

/** The layout and the layouts that it includes. */
function listLayoutFiles(project: AndroidProject, layoutName: string): XmlFile[] {
  const layout = project.resourceFiles.find((file) => file.filePath.endsWith(`/layout/${layoutName}.xml`));
  if (!layout) return [];
  const includes = listAttributeValues(layout, ['include'], 'layout');
  return [layout, ...includes.flatMap((reference) => listLayoutFiles(project, path.basename(reference)))];
}

export function checkResourceReferences(project: AndroidProject): string[] {
  const definedResources = new Set(listDefinedResources(project));
  const sources = [
    ...[project.manifest, ...project.resourceFiles].map((file) => ({ ...file, references: listXmlReferences(file) })),
    ...project.kotlinFiles.map((file) => ({ ...file, references: listKotlinReferences(file.text) })),
  ];
  return sources.flatMap(({ filePath, references }) =>
    references
      .filter((reference) => !definedResources.has(reference) && !LIBRARY_RESOURCE_PATTERN.test(reference))
      .map((reference) => `${filePath}: resource @${reference} is not defined`),
  );
}

export function checkTranslations(project: AndroidProject): string[] {
  const listStringNames = (directoryName: string) =>
    listValues(project, directoryName)
      .filter((value) => value.tagName === 'string' && value.attributes.translatable !== 'false' && value.text !== '')
      .map((value) => value.attributes.name);
  const directoryNames = ['values', 'values-hu'];
  const expectedNames = [...new Set(directoryNames.flatMap(listStringNames))];
  return directoryNames.flatMap((directoryName) =>
    expectedNames
      .filter((name) => !listStringNames(directoryName).includes(name))
      .map((name) => `${MAIN_PATH}/res/${directoryName}: string ${name} is missing or empty`),
  );
}

/** RemoteViews skips an action on an ID that is absent from its layout, without an error. */
export function checkViewIds(project: AndroidProject): string[] {
  return project.kotlinFiles.flatMap(({ filePath, text }) => {
    const layoutNames = findMatches(text, /(?<![\w.])R\.layout\.(\w+)/g);
    if (layoutNames.length === 0) return [];
    const layoutViewIds = layoutNames.flatMap((name) => listLayoutFiles(project, name)).flatMap(listViewIds);
    return findMatches(text, /(?<![\w.])R\.id\.(\w+)/g)
      .filter((viewId) => !layoutViewIds.includes(viewId))
      .map((viewId) => `${filePath}: view ID ${viewId} is in none of the layouts ${layoutNames.join(', ')}`);
  });
}

function checkWidgetLayout(layout: XmlFile, isRootLayout: boolean): string[] {
  const errors = layout.elements
    .filter((element) => !REMOTE_VIEW_TAG_NAMES.has(element.tagName))
    .map((element) => `${layout.filePath}: RemoteViews cannot inflate <${element.tagName}>`);
  if (isRootLayout && layout.elements[0]?.attributes['android:id'] !== '@android:id/background') {
    errors.push(`${layout.filePath}: the root needs the ID @android:id/background, which receives the click intent`);
  }
  return errors;
}

export function checkWidgetLayouts(project: AndroidProject): string[] {
  const declaredLayouts = project.resourceFiles.flatMap((file) =>
    ['android:initialLayout', 'android:previewLayout'].flatMap((attributeName) =>
      listAttributeValues(file, ['appwidget-provider'], attributeName),
    ),
  );
  const layoutNames = new Set([
    ...declaredLayouts.map((reference) => path.basename(reference)),
    ...project.kotlinFiles.flatMap((file) => findMatches(file.text, /\bRemoteViews\([^)]*R\.layout\.(\w+)/g)),
  ]);
  return [...layoutNames].flatMap((layoutName) =>
    listLayoutFiles(project, layoutName).flatMap((layout, index) => checkWidgetLayout(layout, index === 0)),
  );
}
