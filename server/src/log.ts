import { errorCode } from './db/failures';

/**
 * Logs what failed and where, but never an error's message: database and mail errors quote their input,
 * which may be an address, a token or a plan.
 */
export function logFailure(what: string, error: unknown): void {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack.includes(message) ? stack.slice(stack.indexOf(message) + message.length) : '';
  console.error(`${new Date().toISOString()} ${what} failed: ${errorCode(error) ?? name}${frames}`);
}
