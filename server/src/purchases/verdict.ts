import { badInput, type Refusal } from '@timeline/core/refusal';

/** What a store says of a genuine receipt for our product. */
export interface Verdict {
  transactionId: string;
  state: 'bought' | 'pending' | 'refunded';
  /** When the store said so. */
  verifiedAt: Date;
  /** Tells the store that the purchase has been recorded. */
  acknowledge?: () => Promise<void>;
}

/** Refuses a receipt that is not genuine. */
export type ReceiptChecker = (token: string, now: Date) => Promise<Verdict>;

export const notGenuine = (why: string): Refusal =>
  badInput('receipt_invalid', `That receipt ${why}.`, 'token');
