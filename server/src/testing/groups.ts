import type { RemotePerson } from './remote-people';

/** A group that the first person runs and the others have joined by its link. */
export async function formGroup(admin: RemotePerson, ...joiners: RemotePerson[]) {
  const group = await admin.ok('POST', '/groups', { name: 'Climbing club' });
  for (const joiner of joiners) await admit(admin, group, joiner);
  return group;
}

export async function admit(
  admin: RemotePerson,
  group: { id: string; inviteCode: string },
  joiner: RemotePerson,
) {
  await joiner.ok('POST', `/groups/${group.inviteCode}/join`);
  const { requests } = await admin.ok('GET', `/groups/${group.id}/requests`);
  const request = requests.find(({ user }: { user: { id: string } }) => user.id === joiner.id);
  await admin.ok('POST', `/groups/${group.id}/requests/${request.id}/approve`);
}
