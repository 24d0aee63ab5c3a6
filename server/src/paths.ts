import { fileURLToPath } from 'node:url';

/**
 * A file that ships with the server, by its path from `server/`. This module and the bundle
 * both sit one folder below it, so the answer is the same from source and from a package.
 */
export function serverFile(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}
