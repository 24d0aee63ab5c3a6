import type { Account } from '@timeline/core/people/schemas';
import { publicLink } from '../http/links';
import type { Api } from '../http/api';
import type { Settings } from '../settings';
import { personOf, type User } from './queries';

export function accountOf(api: Api, settings: Settings, user: User): Account {
  const { id, email, handle, birthdayDay, birthdayMonth, plusOwned, alertSwitches } = user;
  if (handle === null) return { onboarded: false, id, email };
  const inviteUrl = publicLink(api, settings, `/invite/${user.inviteCode}`);
  return {
    onboarded: true,
    ...personOf(user),
    email,
    handle,
    birthdayDay,
    birthdayMonth,
    plusOwned,
    inviteUrl,
    alertSwitches,
  };
}
