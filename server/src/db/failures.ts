interface Failure {
  code?: unknown;
  message?: string;
  constraint?: string;
  cause?: Failure;
}

// Drizzle wraps the driver's error in one that quotes the query.
const driverError = (error: unknown): Failure => (error as Failure | undefined)?.cause ?? error ?? {};

/** A SQLSTATE, or a system error's code such as ECONNREFUSED. */
export function errorCode(error: unknown): string | undefined {
  const { code } = driverError(error);
  return typeof code === 'string' ? code : undefined;
}

export const brokenConstraint = (error: unknown): string | undefined => driverError(error).constraint;

export const isDatabaseDown = (error: unknown): boolean =>
  /^(08|53300|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/.test(errorCode(error) ?? '') ||
  /Connection terminated|connection error|timeout exceeded when trying to connect/i.test(
    driverError(error).message ?? '',
  );
