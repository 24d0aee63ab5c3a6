import type { Place } from '../places/schemas';
import { Refusal, type RefusalBody } from '../refusal';
import { withPlanSaved } from './save';
import type { OwnPlanList, PlanInput } from './schemas';

/** `withPlanSaved` on a device, which leaves staleness to the server: only it can tell that from a lost answer. */
export function withOwnPlanSaved(
  own: OwnPlanList,
  { planId, input, place }: { planId: string; input: PlanInput; place: Place },
  ownerId: string,
): OwnPlanList {
  const places = { ...own.places, [place.id]: place };
  const plans = withPlanSaved(
    own.plans,
    { ...input, baseVersion: null },
    {
      id: planId,
      ownerId,
      countryCode: place.countryCode,
      now: new Date().toISOString(),
      returnPlanId: input.returnPlanId ?? `${planId}-return`,
      cityName: (placeId) => places[placeId]!.name,
    },
  );
  return { plans, places };
}

export type Outlook =
  { after: OwnPlanList; refusal?: undefined } | { after?: undefined; refusal: RefusalBody };

/** What saving would do: the user's plans afterwards, or why the server would refuse. */
export function outlookOf(...args: Parameters<typeof withOwnPlanSaved>): Outlook {
  try {
    return { after: withOwnPlanSaved(...args) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error.body };
    throw error;
  }
}
