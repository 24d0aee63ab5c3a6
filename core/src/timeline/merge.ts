import { addDays } from '../days';
import { byStartDate, mergeSpans, outerSpan, type Span, withoutSpan } from '../spans';
import type { Crossing, Segment, Timeline } from './schemas';

/** A timeline and the days that it was asked for. */
export interface RangedTimeline extends Timeline {
  range: Span;
}

function joined(segments: Segment[]): Segment[] {
  const result: Segment[] = [];
  for (const segment of segments.sort(byStartDate)) {
    const last = result[result.length - 1];
    if (
      last?.planId === segment.planId &&
      last.state === segment.state &&
      addDays(last.endDate, 1) === segment.startDate
    )
      result[result.length - 1] = { ...last, endDate: segment.endDate };
    else result.push(segment);
  }
  return result;
}

/**
 * `main` with the days that `others` add; those must not overlap each other. `main` alone decides who has a row and
 * what its own days hold, so an older answer cannot bring back a friend or a plan.
 */
export function mergeTimelines(main: RangedTimeline, others: readonly RangedTimeline[]): RangedTimeline {
  if (others.length === 0) return main;
  const segments = new Map(main.rows.map((row) => [row.user.id, [...row.segments]]));
  const crossings = new Map<string, Crossing>(main.crossings.map((crossing) => [crossing.id, crossing]));

  for (const other of others) {
    for (const row of other.rows)
      for (const segment of row.segments)
        for (const part of withoutSpan([segment], main.range))
          segments.get(row.user.id)?.push({ ...segment, ...part });
    for (const crossing of other.crossings) {
      const spans = [
        ...(crossings.get(crossing.id)?.spans ?? []),
        ...withoutSpan(crossing.spans, main.range),
      ];
      if (spans.length > 0 && segments.has(crossing.friendId))
        crossings.set(crossing.id, { ...crossing, spans: mergeSpans(spans) });
    }
  }
  return {
    range: outerSpan([main, ...others].map(({ range }) => range)),
    rows: main.rows.map((row) => ({ ...row, segments: joined(segments.get(row.user.id)!) })),
    crossings: [...crossings.values()],
    places: Object.assign({}, ...others.map(({ places }) => places), main.places),
  };
}
