import type { Plan } from '@timeline/core/plans/schemas';
import type { Span } from '@timeline/core/spans';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { plans } from '../db/schema';
import { statement } from '../db/statement';
import type { Database } from '../db/store';

/** A plan with the device edit that wrote it last. The response schemas drop those two fields. */
export type StoredPlan = Plan & { editChain?: string | null; editStep?: number | null };

const COLUMNS = Object.entries(getTableColumns(plans));
const columnName = (field: string): SQL =>
  sql`${sql.identifier(field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`))}`;
const listed = (parts: SQL[]): SQL => sql.join(parts, sql`, `);

const UPDATED_AT = sql`to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
const PLAN_FIELDS = listed(
  COLUMNS.map(
    ([field, column]) => sql`${field === 'updatedAt' ? UPDATED_AT : column} as ${sql.identifier(field)}`,
  ),
);
const plansWhere = (condition: SQL): SQL =>
  sql`(select coalesce(json_agg(plan order by "startDate", kind), '[]') from (select ${PLAN_FIELDS} from plans where ${condition}) plan)`;

const selectOwn = statement<{ ownerId: string }, { plans: Plan[] }>(
  'own_plans',
  (value) => sql`select ${plansWhere(eq(plans.ownerId, value('ownerId')))} as plans`,
);

export const plansOf = async (db: Database, ownerId: string): Promise<Plan[]> =>
  (await selectOwn(db, { ownerId }))[0]!.plans;

const selectOne = statement<{ id: string }, { plans: Plan[] }>(
  'plan_by_id',
  (value) => sql`select ${plansWhere(eq(plans.id, value('id')))} as plans`,
);

export const planById = async (db: Database, id: string): Promise<Plan | undefined> =>
  (await selectOne(db, { id }))[0]!.plans[0];

export interface Surroundings {
  /** The plan itself if it is the owner's, all their chapters, and their trips on the days given. */
  plans: StoredPlan[];
  count: number;
  /** Those of the ids given that anyone has, or had and deleted. */
  usedIds: string[];
}

const selectSurroundings = statement<
  { ownerId: string; id: string; ids: string[]; startDate: string; endDate: string },
  Surroundings
>(
  'plan_surroundings',
  (value) => sql`
    select
      ${plansWhere(sql`owner_id = ${value('ownerId')} and (id = ${value('id')} or kind = 'chapter'
        or (start_date <= ${value('endDate')}::date and end_date >= ${value('startDate')}::date))`)} as plans,
      (select count(*)::int from plans where owner_id = ${value('ownerId')}) as count,
      to_json(array(select id from plans where id = any(${value('ids', 'uuid[]')})
        union all select id from deleted_plans where id = any(${value('ids', 'uuid[]')}))) as "usedIds"`,
);

export async function surroundingsOf(
  tx: Database,
  ownerId: string,
  id: string,
  days: Span,
  otherIds: string[] = [],
): Promise<Surroundings> {
  return (await selectSurroundings(tx, { ownerId, id, ids: [id, ...otherIds], ...days }))[0]!;
}

// The owner check makes a race for one new id fail closed: the loser's row is not written, and `writePlans` says so.
const write = statement<{ changed: string; goneIds: string[] }, { id: string }>(
  'write_plans',
  (value) => sql`
    with gone as (delete from plans where id = any(${value('goneIds', 'uuid[]')}) returning id, owner_id),
    remembered as (insert into deleted_plans table gone)
    insert into plans (${listed(COLUMNS.map(([field]) => columnName(field)))})
    select * from json_to_recordset(${value('changed')}::json)
      as given(${listed(COLUMNS.map(([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`))})
    on conflict (id) do update
      set ${listed(COLUMNS.map(([field]) => sql`${columnName(field)} = excluded.${columnName(field)}`))}
      where plans.owner_id = excluded.owner_id
    returning id`,
);

/** False when one of the ids belongs to someone else. */
export async function writePlans(tx: Database, changed: StoredPlan[], goneIds: string[]): Promise<boolean> {
  return (await write(tx, { changed: JSON.stringify(changed), goneIds })).length === changed.length;
}
