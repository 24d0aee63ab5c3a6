import type { Member } from './server';

/** A group that the first person runs and the others have joined by its link. */
export async function formGroup(admin: Member, ...joiners: Member[]) {
  const group = await admin.ok('POST', '/groups', { name: 'Climbing club' });
  for (const joiner of joiners) await admit(admin, group, joiner);
  return group;
}

export async function admit(admin: Member, group: { id: string; inviteCode: string }, joiner: Member) {
  await joiner.ok('POST', `/groups/${group.inviteCode}/join`);
  const { requests } = await admin.ok('GET', `/groups/${group.id}/requests`);
  const request = requests.find(({ user }: { user: { id: string } }) => user.id === joiner.id);
  await admin.ok('POST', `/groups/${group.id}/requests/${request.id}/approve`);
}
