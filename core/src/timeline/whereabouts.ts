import type { Day } from '../days';
import { covers } from '../spans';
import type { Row, Segment } from './schemas';

/** Where a row shows its person on a day; undefined when that is unknown. */
export const segmentOn = (row: Row, day: Day): Segment | undefined =>
  row.segments.find((segment) => covers(segment, day));

/** The row that shows a plan, and the plan's segments in it. */
export function findPlan(
  rows: readonly Row[],
  planId: string,
): { row: Row; segments: Segment[] } | undefined {
  const ofPlan = (segment: Segment): boolean => segment.planId === planId;
  const row = rows.find(({ segments }) => segments.some(ofPlan));
  return row && { row, segments: row.segments.filter(ofPlan) };
}
