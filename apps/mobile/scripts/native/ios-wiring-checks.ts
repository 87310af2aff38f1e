import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { codegenConfig } from '../../package.json';
import { DEEP_LINK_PREFIXES } from '../../src/shared/deep-links';
import { compareLists, IOS_DIRECTORY, listMatches, readIosFile, readPlist, type IosProject } from './ios-project';

const APP_BUNDLE_ID = 'app.mikor';

const EXPECTED_TARGETS: Record<string, { bundleId: string; directories: string[]; embeds: string[] }> = {
  Mikor: {
    bundleId: APP_BUNDLE_ID,
    directories: ['Mikor', 'Shared/Storage', 'Shared/Connectivity'],
    embeds: ['MikorWidgets', 'MikorWatch'],
  },
  MikorWidgets: {
    bundleId: `${APP_BUNDLE_ID}.widgets`,
    directories: ['MikorWidgets', 'Shared/Storage', 'Shared/UI', 'Shared/Widgets'],
    embeds: [],
  },
  MikorWatch: {
    bundleId: `${APP_BUNDLE_ID}.watchkitapp`,
    directories: ['MikorWatch', 'Shared/Storage', 'Shared/Connectivity', 'Shared/UI'],
    embeds: ['MikorWatchWidgets'],
  },
  MikorWatchWidgets: {
    bundleId: `${APP_BUNDLE_ID}.watchkitapp.widgets`,
    directories: ['MikorWatchWidgets', 'Shared/Storage', 'Shared/UI', 'Shared/Widgets'],
    embeds: [],
  },
};

export function checkFilesExist({ filePaths }: IosProject): string[] {
  return filePaths
    .filter((path) => !existsSync(join(IOS_DIRECTORY, path)))
    .map((path) => `project.pbxproj refers to the missing file ${path}.`);
}

/** Without the files that a build setting names instead of a build phase. */
function listBuildInputs(directory: string): string[] {
  return readdirSync(join(IOS_DIRECTORY, directory))
    .filter((name) => !/^\.|\.(plist|entitlements)$/.test(name))
    .map((name) => join(directory, name));
}

export function checkTargetMembership({ targets }: IosProject): string[] {
  return targets.flatMap(({ name, filePaths }) => {
    const expectedPaths = (EXPECTED_TARGETS[name]?.directories ?? []).flatMap(listBuildInputs);
    const missingPaths = expectedPaths.filter((path) => !filePaths.includes(path));
    const extraPaths = filePaths.filter((path) => !expectedPaths.includes(path) && !path.startsWith('../assets/'));
    return [
      ...missingPaths.map((path) => `${path} is not in the target ${name}.`),
      ...extraPaths.map((path) => `${path} does not belong in the target ${name}.`),
    ];
  });
}

export function checkEmbedding({ targets }: IosProject): string[] {
  const targetNames = targets.map((target) => target.name);
  return [
    ...compareLists('Targets', targetNames, Object.keys(EXPECTED_TARGETS)),
    ...targets.flatMap(({ name, embeddedTargetNames, dependencyNames }) => [
      ...compareLists(`Targets embedded in ${name}`, embeddedTargetNames, EXPECTED_TARGETS[name]?.embeds ?? []),
      ...compareLists(`Dependencies of ${name}`, dependencyNames, embeddedTargetNames),
    ]),
  ];
}

export function checkIdentifiers({ targets }: IosProject): string[] {
  const appGroups = listMatches(readIosFile('Shared/Storage/AppGroup.swift'), /identifier = "(.+)"/g);
  const targetErrors = targets.flatMap(({ name, configurations }) =>
    configurations.flatMap(({ PRODUCT_BUNDLE_IDENTIFIER, INFOPLIST_FILE, CODE_SIGN_ENTITLEMENTS }) => {
      const entitlements = CODE_SIGN_ENTITLEMENTS ? readPlist<Record<string, string[]>>(CODE_SIGN_ENTITLEMENTS) : {};
      return [
        ...compareLists(`Bundle ID of ${name}`, [PRODUCT_BUNDLE_IDENTIFIER], [EXPECTED_TARGETS[name]?.bundleId]),
        ...compareLists(`Info.plist of ${name}`, [INFOPLIST_FILE], [`${name}/Info.plist`]),
        ...compareLists(
          `App Groups of ${name}`,
          entitlements['com.apple.security.application-groups'] ?? [],
          appGroups,
        ),
      ];
    }),
  );
  const { WKCompanionAppBundleIdentifier } = readPlist<Record<string, string>>('MikorWatch/Info.plist');
  return [
    ...targetErrors,
    ...compareLists('Companion of MikorWatch', [WKCompanionAppBundleIdentifier], [APP_BUNDLE_ID]),
  ];
}

export function checkAppInfoPlist(): string[] {
  const info = readPlist<{
    CFBundleURLTypes: { CFBundleURLSchemes: string[] }[];
    NSAppTransportSecurity: Record<string, unknown>;
  }>('Mikor/Info.plist');
  const prefixes = info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes).map((scheme) => `${scheme}://`);
  const cleartextKeys = Object.keys(info.NSAppTransportSecurity).filter((key) => info.NSAppTransportSecurity[key]);
  return [
    ...compareLists('URL schemes', prefixes, DEEP_LINK_PREFIXES),
    ...compareLists('App Transport Security exceptions', cleartextKeys, []),
  ];
}

/** The selectors of the Objective-C instance (`-`) or class (`+`) methods in `source` that take an argument. */
function listSelectors(source: string, marker: '-' | '+'): string[] {
  return listMatches(source, new RegExp(`^\\${marker} \\(void\\)(\\w+:[^;{]*)`, 'gm')).map((declaration) =>
    listMatches(declaration, /(\w+:)/g).join(''),
  );
}

/** A missing method or a wrong selector compiles with at most a warning, and crashes when it is called. */
export function checkBridge(codegenDirectory: string): string[] {
  const headerPath = `build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`;
  const [protocol = ''] = listMatches(readFileSync(join(codegenDirectory, headerPath), 'utf8'), /@protocol(.*?)@end/gs);
  const bridge = readIosFile('Mikor/RCTExtensionBridge.mm');
  const specSelectors = [...listSelectors(protocol, '-'), 'setEventEmitterCallback:'];
  const swiftSelectors = listMatches(readIosFile('Mikor/ExtensionBridgeService.swift'), /@objc\(([\w:]+:)\)/g);
  const providerClasses = Object.values(codegenConfig.ios.modulesProvider);
  return [
    ...compareLists('TurboModule class', listMatches(bridge, /@implementation (\w+)/g), providerClasses),
    ...compareLists('Methods of RCTExtensionBridge', listSelectors(bridge, '-'), specSelectors),
    ...compareLists('Methods declared for ExtensionBridgeService', listSelectors(bridge, '+'), swiftSelectors),
  ];
}
