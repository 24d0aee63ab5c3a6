import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Decision, Decisions } from '@timeline/core/calendar/suggestions';
import { oneAtATime } from '@/offline/storage';

const storageKey = (accountId: string): string => `calendar-decisions:${accountId}`;
const inTurn = oneAtATime();

export const readDecisions = async (accountId: string): Promise<Decisions> =>
  JSON.parse((await AsyncStorage.getItem(storageKey(accountId))) ?? '{}');

/** With no decision, these suggestions are open again. */
export const storeDecision = (accountId: string, keys: string[], decision?: Decision): Promise<Decisions> =>
  inTurn(async () => {
    const decisions = await readDecisions(accountId);
    for (const key of keys) {
      if (decision) decisions[key] = decision;
      else delete decisions[key];
    }
    await AsyncStorage.setItem(storageKey(accountId), JSON.stringify(decisions));
    return decisions;
  });

/** For deleting the account. Signing out keeps them. */
export const forgetDecisions = (accountId: string): Promise<void> =>
  inTurn(() => AsyncStorage.removeItem(storageKey(accountId)));
