// docs/rules.md read as literally as possible, one day at a time. It shares no code with the real rules.

const chapterOn = (plans, day) =>
  plans
    .filter((plan) => plan.kind === 'chapter' && plan.startDate <= day)
    .sort((a, b) => a.startDate.localeCompare(b.startDate))
    .at(-1);

export const truePlanOn = (plans, day) =>
  plans.find((plan) => plan.kind !== 'chapter' && plan.startDate <= day && day <= plan.endDate) ??
  chapterOn(plans, day);

function isOpen(plan, personId, switchedOff, { friends, blocked, sharedGroupIds }, tab) {
  if (!plan || blocked) return false;
  const hidden = plan.hiddenFrom.includes(personId) || (switchedOff && !plan.shownTo.includes(personId));
  if (hidden) return false;
  if (plan.audience === 'all') return friends || sharedGroupIds.length > 0;
  if (!friends) return false;
  if (tab) return plan.audience === 'selected' && plan.groupIds.includes(tab);
  if (plan.audience === 'crossing') return true;
  return plan.selectedIds.includes(personId) || sharedGroupIds.some((id) => plan.groupIds.includes(id));
}

export function sightOn({ viewerPlans, ownerPlans, bond }, day, tab?) {
  const theirs = truePlanOn(ownerPlans, day);
  const mine = truePlanOn(viewerPlans, day);
  const openToMe = (plan) => isOpen(plan, bond.viewerId, bond.ownerHides, bond, tab);
  const cross =
    bond.friends &&
    openToMe(theirs) &&
    isOpen(mine, bond.ownerId, bond.viewerHides, bond, tab) &&
    mine.countryCode === theirs.countryCode;
  if (!openToMe(theirs) || (theirs.audience === 'crossing' && !cross)) return {};

  const home = chapterOn(ownerPlans, day);
  const atHome =
    theirs.kind === 'chapter' ||
    (openToMe(home) && home.audience !== 'crossing' && home.placeId === theirs.placeId);
  return {
    seen: { planId: theirs.id, kind: theirs.kind, placeId: theirs.placeId, state: atHome ? 'home' : 'away' },
    crossing: cross
      ? {
          friendId: bond.ownerId,
          level: mine.placeId === theirs.placeId ? 'city' : 'country',
          bothHome: mine.kind === 'chapter' && theirs.kind === 'chapter',
          myPlanId: mine.id,
          friendPlanId: theirs.id,
        }
      : undefined,
  };
}
