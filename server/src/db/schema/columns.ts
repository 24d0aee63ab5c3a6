import { customType } from 'drizzle-orm/pg-core';

export const WITH_ZONE = { withTimezone: true } as const;
export const CASCADE = { onDelete: 'cascade' } as const;

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
