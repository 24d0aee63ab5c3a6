import type { Notifier } from '@timeline/core/alerts/notifier';
import { createLocalNotifier } from './alerts/local-notifier';
import { type KeyedHash, openKeyedHash } from './auth/keyed-hash';
import { createMailer, type Mailer } from './auth/mailer';
import type { Database, Store } from './db/store';
import { type Gazetteer, openGazetteer } from './places/gazetteer';
import { openReceiptCheckers, type ReceiptCheckers } from './purchases/checkers';
import type { Settings } from './settings';

/** What routes need from outside the code. Tests swap the mailer, the notifier and the clock. */
export interface Services {
  settings: Settings;
  store: Store;
  db: Database;
  gazetteer: Gazetteer;
  mailer: Mailer;
  notifier: Notifier;
  receiptCheckers: ReceiptCheckers;
  keyedHash: KeyedHash;
  now: () => Date;
}

export async function createServices(settings: Settings, store: Store): Promise<Services> {
  return {
    settings,
    store,
    db: store.db,
    gazetteer: openGazetteer(),
    mailer: createMailer(settings),
    notifier: createLocalNotifier(store.db),
    receiptCheckers: openReceiptCheckers(settings),
    keyedHash: await openKeyedHash(store.db, settings.secretKey),
    now: () => new Date(),
  };
}
