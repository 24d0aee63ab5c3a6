import type { Crossing } from '@timeline/core/timeline/schemas';
import type { Circle } from '@timeline/core/visibility/circle';
import type { PlanFacts } from '@timeline/core/visibility/stays';

/** A crossing from one of its two people's point of view. `plan` is that person's own. */
export interface Side {
  userId: string;
  friendId: string;
  plan: PlanFacts;
  crossing: Crossing;
}

export function sidesOf({ viewer, others }: Circle, crossings: Crossing[]): Side[] {
  const me = viewer.person.id;
  const crossed = new Set(crossings.map(({ friendId }) => friendId));
  const plans = new Map<string, PlanFacts>();
  for (const { stays } of [viewer, ...others.filter(({ person }) => crossed.has(person.id))])
    for (const { plan } of stays) plans.set(plan.id, plan);

  return crossings.flatMap((crossing) => [
    { userId: me, friendId: crossing.friendId, plan: plans.get(crossing.myPlanId)!, crossing },
    { userId: crossing.friendId, friendId: me, plan: plans.get(crossing.friendPlanId)!, crossing },
  ]);
}
