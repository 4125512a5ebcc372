const MAX_PREPARED_STATEMENTS = 500;
const MAX_PREPARED_PARAMETERS = 16;
/** Matches a list of parameters, whose length makes each such statement a different text. */
const PARAMETER_LIST = / IN \(\$\d+,/;

const namesBySql = new Map<string, string>();

/**
 * Names a statement so that each connection parses and plans it once. An empty name leaves it
 * unprepared, which bounds the memory that PostgreSQL keeps for a connection.
 */
export function getStatementName({ sql, args }: { sql: string; args: unknown[] }): string {
  const isNewCandidate =
    !namesBySql.has(sql) && args.length <= MAX_PREPARED_PARAMETERS && !PARAMETER_LIST.test(sql);
  if (isNewCandidate && namesBySql.size < MAX_PREPARED_STATEMENTS) {
    namesBySql.set(sql, `statement_${namesBySql.size}`);
  }
  return namesBySql.get(sql) ?? '';
}
