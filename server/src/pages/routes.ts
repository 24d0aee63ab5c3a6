import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { Api } from '../http/api';
import { serverFile } from '../paths';

const TYPES = { help: 'text/html', privacy: 'text/html', 'style.css': 'text/css' } as const;

export function pageRoutes(api: Api): void {
  api.get(
    '/pages/:name',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The help and privacy pages',
        params: z.object({ name: z.enum(['help', 'privacy', 'style.css']) }),
      },
    },
    async ({ params: { name } }, reply) => {
      const file = TYPES[name] === 'text/html' ? `${name}.html` : name;
      return reply
        .type(`${TYPES[name]}; charset=utf-8`)
        .send(await readFile(serverFile(`data/pages/${file}`)));
    },
  );
}
