import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A UUID for a plan or tip. Browsers have no `randomUUID` on plain HTTP, as on a home network. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
