import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { StoreName } from '@timeline/core/purchases/schemas';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { appStoreChecker } from './app-store';
import { playChecker } from './play';
import type { ReceiptChecker } from './verdict';

/** One for each store that this server honours. */
export type ReceiptCheckers = Partial<Record<StoreName, ReceiptChecker>>;

function fromFile(
  setting: string,
  kind: string,
  path: string,
  open: (file: Buffer) => ReceiptChecker,
): ReceiptChecker {
  try {
    return open(readFileSync(path));
  } catch {
    throw new OperatorError(`${setting}: ${path} cannot be read as ${kind}.`);
  }
}

const onTrust: ReceiptChecker = async (token, now) => ({
  transactionId: hash('sha256', token),
  state: 'bought',
  verifiedAt: now,
});

export function openReceiptCheckers({ production, appId, appStore, play }: Settings): ReceiptCheckers {
  const checkers: ReceiptCheckers = production ? {} : { local: onTrust };
  if (appStore.rootFile)
    checkers.apple = fromFile('APP_STORE_ROOT_FILE', 'a certificate', appStore.rootFile, (root) =>
      appStoreChecker(root, appId, appStore.environments),
    );
  if (play.accountFile)
    checkers.google = fromFile('PLAY_ACCOUNT_FILE', "a service account's JSON key", play.accountFile, (key) =>
      playChecker(key, appId, play.apiUrl),
    );
  return checkers;
}
