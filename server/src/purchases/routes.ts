import { accountSchema } from '@timeline/core/people/schemas';
import { receiptSchema, storeNameSchema } from '@timeline/core/purchases/schemas';
import { z } from 'zod';
import type { Api } from '../http/api';
import { spend } from '../limits/allowances';
import { accountOf } from '../people/account';
import { userById } from '../people/queries';
import type { Services } from '../services';
import { recheckPurchases, recordReceipt } from './ownership';

export function purchaseRoutes(api: Api, services: Services): void {
  const { db, settings, receiptCheckers } = services;
  const config = { access: 'member' } as const;
  const response = { 200: accountSchema };

  api.get(
    '/purchases/stores',
    {
      config,
      schema: {
        summary: 'The stores whose receipts this server honours',
        response: { 200: z.object({ stores: z.array(storeNameSchema) }) },
      },
    },
    async () => ({ stores: storeNameSchema.options.filter((store) => receiptCheckers[store]) }),
  );

  api.post(
    '/purchases',
    {
      config,
      schema: { summary: 'Verify and record a receipt for the colour pairs', body: receiptSchema, response },
    },
    async ({ userId, body }) => {
      await spend(services, 'receipts', userId);
      await recordReceipt(services, userId, body);
      return accountOf(api, settings, await userById(db, userId));
    },
  );

  api.post(
    '/purchases/restore',
    { config, schema: { summary: 'Check your recorded purchases again', response } },
    async ({ userId }) => {
      await spend(services, 'receipts', userId);
      await recheckPurchases(services, userId);
      return accountOf(api, settings, await userById(db, userId));
    },
  );
}
