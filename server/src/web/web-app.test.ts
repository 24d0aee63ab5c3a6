import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/server';
import { addSecurityHeaders } from './headers';
import { serveWebApp } from './web-app';

const folder = fs.mkdtempSync(join(tmpdir(), 'timeline-web-'));
const SCRIPT = '_expo/static/js/web/entry-abc123.js';
const FILES = {
  'beside.txt': 'not part of the app',
  'app/index.html': '<title>app</title>',
  'app/.built-from': 'stamp',
  [`app/${SCRIPT}`]: 'start()',
  [`app/${SCRIPT}.br`]: brotliCompressSync('start()'),
};
let server;
const get = (path, headers?) => fetch(server.url + path, { headers });

beforeAll(async () => {
  for (const [name, content] of Object.entries(FILES)) {
    fs.mkdirSync(dirname(join(folder, name)), { recursive: true });
    fs.writeFileSync(join(folder, name), content);
  }
  server = await startTestServer({
    async beforeRoutes(app) {
      addSecurityHeaders(app, { overTls: true });
      app.register(serveWebApp, { root: join(folder, 'app') });
    },
  });
});
afterAll(async () => {
  await server.close();
  fs.rmSync(folder, { recursive: true });
});

test.each(['/', '/friends', '/invite/abc?x=1.2'])(
  '%s gets the page, which is checked again on each visit',
  async (path) => {
    const response = await get(path);
    expect(await response.text()).toBe('<title>app</title>');
    expect(response.headers.get('cache-control')).toContain('max-age=0');
  },
);

test('hashed files are cached for good and sent precompressed to whoever accepts that', async () => {
  for (const encoding of ['br', null]) {
    const response = await get(`/${SCRIPT}`, { 'accept-encoding': encoding ?? 'identity' });
    expect(await response.text()).toBe('start()');
    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(response.headers.get('content-type')).toContain('javascript');
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(response.headers.get('vary')).toMatch(/accept-encoding/i);
  }
});

test.each(['/_expo/static/js/web/old.js', '/api/nothing', '/api', '/..%2Fbeside.txt', '/%00.js'])(
  '%s is refused, not answered with the page',
  async (path) => {
    const response = await get(path);
    expect([400, 404]).toContain(response.status);
    expect(await response.json()).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  },
);

test.each(['/', '/api/health', '/api/me', '/api/nothing'])(
  '%s carries the security headers',
  async (path) => {
    const headers = Object.fromEntries((await get(path)).headers);
    expect(headers['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"]),
    );
    expect(headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'cross-origin-resource-policy': 'same-origin',
    });
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  },
);
