const DISK_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/;

// PostgreSQL's classes 08 and 57P are a failed connection and a server that is stopping or starting.
const DATABASE_DOWN =
  /^(08\w{3}|57P\w{2}|53300|SQLITE_(BUSY|IOERR)\w*|ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;

// The pg driver gives these no code.
const CONNECTION_LOST = /^Connection terminated|is not queryable$|when trying to connect$/;

/** `[status, code]` for an error that comes from the machine and will pass, or undefined. */
export function outageOf({ code, message }) {
  if (DISK_FULL.test(code)) return [507, 'storage_full'];
  if (DATABASE_DOWN.test(code) || CONNECTION_LOST.test(message)) return [503, 'database_unavailable'];
}
