// Finds the broken references in the Xcode project that otherwise only an Xcode build or a device would reveal.
import { readIosProject } from './ios-project';
import { checkAssets, checkColorTokens, checkFonts, checkTranslations } from './ios-resource-checks';
import {
  checkAppInfoPlist,
  checkBridge,
  checkEmbedding,
  checkFilesExist,
  checkIdentifiers,
  checkTargetMembership,
} from './ios-wiring-checks';

const [codegenDirectory] = process.argv.slice(2);
if (!codegenDirectory) throw new Error('The first argument must be the output directory of `react-native codegen`.');

const project = readIosProject();
const errors = new Set([
  ...checkFilesExist(project),
  ...checkTargetMembership(project),
  ...checkEmbedding(project),
  ...checkIdentifiers(project),
  ...checkAppInfoPlist(),
  ...checkBridge(codegenDirectory),
  ...checkAssets(project),
  ...checkColorTokens(),
  ...checkFonts(project),
  ...checkTranslations(project),
]);

for (const error of errors) console.error(error);
console.log(`iOS consistency: ${project.targets.length} targets, ${errors.size} errors`);
if (errors.size > 0) process.exitCode = 1;
