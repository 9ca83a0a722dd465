/**
 * Kysely's SQLite driver has one connection, so a long transaction such as an import would hold up
 * every request. This driver sends a lone select to `sideRead(query)` instead, which gives the
 * committed rows from another connection, or null when there is no transaction to get past.
 */
export function withSideReads(driver, sideRead) {
  function acquireConnection() {
    const connection = {
      held: null,
      hold: () => (connection.held ??= driver.acquireConnection()),
      async executeQuery(query) {
        const rows = !connection.held && query.sql.startsWith('select ') && sideRead(query);
        return rows ? { rows } : (await connection.hold()).executeQuery(query);
      },
      async *streamQuery(...query) {
        yield* (await connection.hold()).streamQuery(...query);
      },
    };
    return connection;
  }

  const onHeld =
    (step) =>
    async (connection, ...rest) =>
      driver[step](await connection.hold(), ...rest);

  return {
    init: () => driver.init(),
    destroy: () => driver.destroy(),
    acquireConnection: async () => acquireConnection(),
    releaseConnection: async ({ held }) => held && driver.releaseConnection(await held),
    beginTransaction: onHeld('beginTransaction'),
    commitTransaction: onHeld('commitTransaction'),
    rollbackTransaction: onHeld('rollbackTransaction'),
  };
}
