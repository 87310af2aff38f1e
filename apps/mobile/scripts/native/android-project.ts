import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../..');
export const REPOSITORY_DIRECTORY = path.resolve(MOBILE_DIRECTORY, '../..');
export const MAIN_PATH = 'android/app/src/main';

interface SourceFile {
  /** Relative to apps/mobile. */
  filePath: string;
  text: string;
}

interface XmlElement {
  tagName: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
}

export interface XmlFile {
  filePath: string;
  /** In document order, so the first is the root. */
  elements: XmlElement[];
}

export interface AndroidProject {
  manifest: XmlFile;
  resourcePaths: string[];
  resourceFiles: XmlFile[];
  kotlinFiles: SourceFile[];
}

/** With `preserveOrder`, a node maps its tag name to its children, and `:@` to its attributes. */
type ParsedNode = Record<string, ParsedNode[]> & { ':@'?: Record<string, string>; '#text'?: string };

const xmlParser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  attributeNamePrefix: '',
  parseTagValue: false,
});

export function readText(filePath: string): string {
  return readFileSync(path.resolve(MOBILE_DIRECTORY, filePath), 'utf8');
}

/** The first capture group of every match of the global `pattern`. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), (match) => match[1] ?? '');
}

function convertNodes(nodes: ParsedNode[]): XmlElement[] {
  return nodes.flatMap(({ ':@': attributes = {}, '#text': _text, ...childrenByTagName }) =>
    Object.entries(childrenByTagName).map(([tagName, children]) => ({
      tagName,
      attributes,
      text: children.map((child) => child['#text'] ?? '').join(''),
      children: convertNodes(children),
    })),
  );
}

function flattenElements(elements: XmlElement[]): XmlElement[] {
  return elements.flatMap((element) => [element, ...flattenElements(element.children)]);
}

export function readXmlFile(filePath: string): XmlFile {
  const text = readText(filePath);
  const validation = XMLValidator.validate(text);
  if (validation !== true) throw new Error(`${filePath}:${validation.err.line}: ${validation.err.msg}`);
  return { filePath, elements: flattenElements(convertNodes(xmlParser.parse(text))) };
}

export function listAttributeValues(file: XmlFile, tagNames: string[], attributeName: string): string[] {
  return file.elements
    .filter((element) => tagNames.includes(element.tagName))
    .flatMap((element) => element.attributes[attributeName] ?? []);
}

function listFilePaths(directoryPath: string, extensions: string[]): string[] {
  return readdirSync(path.join(MOBILE_DIRECTORY, directoryPath), { recursive: true, encoding: 'utf8' })
    .filter((entryPath) => extensions.includes(path.extname(entryPath)))
    .map((entryPath) => path.posix.join(directoryPath, ...entryPath.split(path.sep)));
}

export function readAndroidProject(): AndroidProject {
  const resourcePaths = listFilePaths(`${MAIN_PATH}/res`, ['.xml', '.png']);
  return {
    manifest: readXmlFile(`${MAIN_PATH}/AndroidManifest.xml`),
    resourcePaths,
    resourceFiles: resourcePaths.filter((filePath) => filePath.endsWith('.xml')).map(readXmlFile),
    kotlinFiles: listFilePaths(`${MAIN_PATH}/java`, ['.kt']).map((filePath) => ({
      filePath,
      text: readText(filePath),
    })),
  };
}
