// Finds the broken references in the Android project that otherwise only a Gradle build or a device would reveal.
import { readAndroidProject } from './android-project';
import {
  checkResourceReferences,
  checkTranslations,
  checkViewIds,
  checkWidgetLayouts,
} from './android-resource-checks';
import {
  checkClasses,
  checkFiles,
  checkIdentifiers,
  checkLibraryPermissions,
  checkSnapshotFormat,
} from './android-wiring-checks';

const checks = [
  checkResourceReferences,
  checkTranslations,
  checkViewIds,
  checkWidgetLayouts,
  checkClasses,
  checkFiles,
  checkIdentifiers,
  checkSnapshotFormat,
  checkLibraryPermissions,
];

const project = readAndroidProject();
const errors = new Set(checks.flatMap((check) => check(project)));

for (const error of errors) console.error(error);
console.log(`Android consistency: ${checks.length} checks, ${errors.size} errors`);
if (errors.size > 0) process.exitCode = 1;
