import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../../src/shared/theme/tokens';
import {
  compareLists,
  IOS_DIRECTORY,
  listMatches,
  readIosFile,
  readPlist,
  readSwiftSources,
  type IosProject,
  type Target,
} from './ios-project';

/** The initializers and modifiers that look a string literal up in Localizable.xcstrings. */
const LOCALIZED_LITERAL =
  /(?:\b(?:Text|Label|alert|description|configurationDisplayName)\(|Parameter\(title: |(?:Resource|Representation) = )"([^"]+)"/g;

interface StringCatalog {
  strings: Record<string, { localizations?: { hu?: { stringUnit?: { value: string } } } }>;
}

interface AssetContents {
  images?: { filename?: string }[];
  colors?: { color: { components: Record<'red' | 'green' | 'blue', string> } }[];
}

function readAssetContents(assetPath: string): AssetContents {
  return JSON.parse(readIosFile(join(assetPath, 'Contents.json')));
}

function listAssetPaths({ filePaths }: Target): string[] {
  return filePaths
    .filter((path) => path.endsWith('.xcassets'))
    .flatMap((catalogPath) => readdirSync(join(IOS_DIRECTORY, catalogPath)).map((name) => join(catalogPath, name)))
    .filter((path) => path.endsWith('set'));
}

export function checkAssets({ targets }: IosProject): string[] {
  return targets.flatMap((target) => {
    const assetPaths = listAssetPaths(target);
    const sources = readSwiftSources(target);
    const missingAssets = [
      ...listMatches(sources, /\bColor\("(\w+)"\)/g).map((name) => `${name}.colorset`),
      ...listMatches(sources, /\bImage\("(\w+)"\)/g).map((name) => `${name}.imageset`),
    ].filter((name) => !assetPaths.some((path) => basename(path) === name));
    const missingImages = assetPaths
      .flatMap((path) => (readAssetContents(path).images ?? []).map(({ filename = '' }) => join(path, filename)))
      .filter((path) => !existsSync(join(IOS_DIRECTORY, path)));
    return [...missingAssets, ...missingImages].map((name) => `The target ${target.name} lacks the asset ${name}.`);
  });
}

/** The theme's colours by their names in Colors.xcassets. */
function mapColorNames({ colors, stageColors }: Theme): Record<string, string> {
  return Object.fromEntries([
    ...Object.entries(colors).map(([token, color]) => [token.replace(/^./, (first) => first.toUpperCase()), color]),
    ...stageColors.flatMap(({ solid, tint }, index) => [
      [`Stage${index + 1}Solid`, solid],
      [`Stage${index + 1}Tint`, tint],
    ]),
  ]);
}

export function checkColorTokens(): string[] {
  // The order of a colour set's variants: light, dark and watch.
  const themeColors = [LIGHT_THEME, DARK_THEME, DARK_THEME].map(mapColorNames);
  return listMatches(readIosFile('Shared/UI/Theme.swift'), /\bColor\("(\w+)"\)/g).flatMap((name) => {
    const actual = (readAssetContents(`Shared/UI/Colors.xcassets/${name}.colorset`).colors ?? [])
      .map(({ color: { components } }) => `#${components.red}${components.green}${components.blue}`)
      .map((color) => color.replaceAll('0x', ''));
    const expected = themeColors.map((colors) => colors[name]);
    return compareLists(`Colour ${name}`, [actual.join(' ')], [expected.join(' ')]);
  });
}

export function checkFonts({ targets }: IosProject): string[] {
  return targets.flatMap((target) => {
    const bundledFonts = target.filePaths.filter((path) => path.endsWith('.otf')).map((path) => basename(path));
    const { UIAppFonts = [] } = readPlist<{ UIAppFonts?: string[] }>(`${target.name}/Info.plist`);
    return [
      ...compareLists(`UIAppFonts of ${target.name}`, UIAppFonts, bundledFonts),
      ...listMatches(readSwiftSources(target), /Font\.custom\("([^"]+)"/g)
        .filter((name) => !bundledFonts.includes(`${name}.otf`))
        .map((name) => `The target ${target.name} lacks the font ${name}.`),
    ];
  });
}

function checkCatalog(path: string, expectedKeys: string[]): string[] {
  const { strings }: StringCatalog = JSON.parse(readIosFile(path));
  return expectedKeys
    .filter((key) => !strings[key]?.localizations?.hu?.stringUnit?.value)
    .map((key) => `${path} has no Hungarian text for "${key}".`);
}

export function checkTranslations({ targets }: IosProject): string[] {
  const literals = targets.flatMap((target) => listMatches(readSwiftSources(target), LOCALIZED_LITERAL));
  const promptKeys = Object.keys(readPlist<object>('Mikor/Info.plist')).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  return [
    ...checkCatalog('Shared/UI/Localizable.xcstrings', literals),
    ...checkCatalog('Mikor/InfoPlist.xcstrings', promptKeys),
  ];
}
