/** Postgres: lost connections, a lack of disk or memory, and a server that is starting or stopping. */
const SQL_STATES = /^(08|53|57P)/;
const NETWORK_CODES =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** node-postgres gives these no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Whether a query failed because of the database's state, so that trying again later may work. */
export function isDatabaseOutage(error: unknown): boolean {
  const { code = '', message = '' } = error as NodeJS.ErrnoException;
  return SQL_STATES.test(code) || NETWORK_CODES.test(code) || DRIVER_MESSAGES.test(message);
}
