import { LIMITS } from '@timeline/core/limits';
import { accountSchema } from '@timeline/core/people/schemas';
import { z } from 'zod';
import { type Api, userIdParams } from '../http/api';
import { spend } from '../limits/allowances';
import { accountOf } from '../people/account';
import type { Services } from '../services';
import { encodePhoto, PHOTO_TYPE } from './encode';
import { photoSeenBy, setPhoto } from './queries';

const SEND_BASE64 = 'Send the picture as base64.';
const uploadSchema = z.object({
  base64: z
    .string({ error: SEND_BASE64 })
    .overwrite((text) => text.replace(/^data:[\w/]*;base64,/, ''))
    .regex(/^\s*[\w+/-]{4}/, SEND_BASE64),
});

export function photoRoutes(api: Api, services: Services): void {
  const { db, settings } = services;
  const config = { access: 'member' } as const;
  const response = { 200: accountSchema };

  api.put(
    '/me/photo',
    {
      config,
      bodyLimit: LIMITS.photoUploadBytes,
      schema: { summary: 'Set your photo from a JPEG, PNG or WebP', body: uploadSchema, response },
    },
    async ({ userId, body }) => {
      await spend(services, 'uploads', userId);
      const pictures = await encodePhoto(Buffer.from(body.base64, 'base64'));
      return accountOf(api, settings, await setPhoto(db, userId, pictures));
    },
  );

  api.delete(
    '/me/photo',
    { config, schema: { summary: 'Remove your photo', response } },
    async ({ userId }) => accountOf(api, settings, await setPhoto(db, userId, null)),
  );

  api.get(
    '/people/:userId/photo',
    {
      config: { ...config, cookieAlone: true },
      schema: {
        summary: 'The JPEG photo of someone you may see',
        params: userIdParams,
        querystring: z.object({ size: z.enum(['small', 'full']).optional() }),
      },
    },
    async ({ userId, params, query }, reply) => {
      const photo = await photoSeenBy(
        db,
        userId,
        params.userId,
        query.size === 'small' ? 'thumbnail' : 'full',
      );
      // Like every read it is checked again before each use, so a browser cannot show one that was withdrawn.
      return reply.type(PHOTO_TYPE).send(photo);
    },
  );
}
