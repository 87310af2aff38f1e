import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/ are both one level below the package, so the paths hold for either.
function resolvePackagePath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

export const MIGRATIONS_DIRECTORY = resolvePackagePath('migrations');
export const DEFAULT_BACKUP_DIRECTORY = resolvePackagePath('backups');
export const DEFAULT_WEB_DIRECTORY = resolvePackagePath('../mobile/dist/web');
