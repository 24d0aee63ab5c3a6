import { Refusal } from '@timeline/core/refusal';
import { i18n } from '@/i18n/i18n';

/** No answer came from our server. A write may or may not have been saved. */
export class Unreachable extends Error {}

/** Words for any error, fit to show a user. */
export function errorMessage(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return i18n.t(error instanceof Unreachable ? 'common.unreachable' : 'common.unexpected');
}
