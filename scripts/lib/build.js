import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { EXPO_ENV, npm, ROOT } from './run.js';
import { inTurn } from './turns.js';

const STAMP = '.built-from';
const NOT_INPUT = /^(\..*|node_modules|dist|android|ios|testing|expo-env\.d\.ts)$|\.test\.|\.tsbuildinfo$/;
const COMMON_INPUTS = ['package-lock.json', 'core/src', 'scripts/lib/build.js'];
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;

/** @param {string} path @param {RegExp} [leaveOut] @returns {string[]} */
function filesUnder(path, leaveOut) {
  if (!fs.statSync(path).isDirectory()) return [path];
  const names = fs.readdirSync(path).filter((name) => !leaveOut?.test(name));
  return names.sort().flatMap((name) => filesUnder(join(path, name), leaveOut));
}

/** @param {string[]} inputs @returns {string} */
function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of [...COMMON_INPUTS, ...inputs].flatMap((input) =>
    filesUnder(join(ROOT, input), NOT_INPUT),
  )) {
    hash.update(relative(ROOT, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/**
 * Builds `<workspace>/dist` unless it was built from the same inputs. The work is done in a
 * folder beside it, so an interrupted build is never mistaken for a finished one.
 * @param {string} workspace
 * @param {string[]} inputs
 * @param {(folder: string) => Promise<void>} build
 * @returns {Promise<void>}
 */
async function ensureBuilt(workspace, inputs, build) {
  const output = join(ROOT, workspace, 'dist');
  const stamp = join(output, STAMP);
  const wanted = fingerprint(inputs);
  const isCurrent = () => fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === wanted;
  if (isCurrent()) return;

  await inTurn(async () => {
    if (isCurrent()) return;
    const unfinished = join(ROOT, workspace, '.unfinished');
    fs.rmSync(unfinished, { recursive: true, force: true });
    await build(unfinished);
    fs.writeFileSync(join(unfinished, STAMP), wanted);
    fs.rmSync(stamp, { force: true });
    fs.rmSync(output, { recursive: true, force: true });
    fs.renameSync(unfinished, output);
  });
}

/** @param {string} file @returns {Promise<void>} */
async function precompress(file) {
  const content = fs.readFileSync(file);
  const [brotli, gzipped] = await Promise.all([
    promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    promisify(gzip)(content, { level: 9 }),
  ]);
  fs.writeFileSync(`${file}.br`, brotli);
  fs.writeFileSync(`${file}.gz`, gzipped);
}

/** @returns {Promise<void>} */
export function ensureWebBuilt() {
  return ensureBuilt('mobile', ['mobile'], async (folder) => {
    console.log('Building the web app. The first time takes a minute or two…');
    await npm(['run', '--silent', 'build:web', '-w', 'mobile', '--', '--output-dir', folder], EXPO_ENV);
    await Promise.all(
      filesUnder(folder)
        .filter((file) => COMPRESSIBLE.test(file))
        .map(precompress),
    );
  });
}

/** @returns {Promise<void>} */
export function ensureServerBuilt() {
  return ensureBuilt('server', ['server/src', 'package.json'], async (folder) => {
    const { build } = await import('esbuild');
    // The root's own dependencies are the few that load binaries from beside themselves.
    const { dependencies } = JSON.parse(fs.readFileSync(join(ROOT, 'package.json'), 'utf8'));
    await build({
      entryPoints: { cli: join(ROOT, 'server/src/cli/main.ts') },
      outdir: folder,
      bundle: true,
      splitting: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      external: Object.keys(dependencies),
      // Bundled CommonJS packages still require Node's own modules.
      banner: {
        js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`,
      },
    });
  });
}
