const MAX_PREPARED_STATEMENTS = 500;
const MAX_PREPARED_PARAMETERS = 16;
/** Matches a list of parameters, whose length makes each such statement a different text. */
const PARAMETER_LIST = / IN \(\$\d+,/;
/** A prepared search would settle on one plan, though a rare and a common term need different ones. */
const TEXT_SEARCH = / LIKE /;

const namesBySql = new Map<string, string>();

/**
 * Names a statement so that each connection parses and plans it once. An empty name leaves it
 * unprepared, which bounds the memory that PostgreSQL keeps for a connection.
 */
export function getStatementName(sql: string): string {
  if (!namesBySql.has(sql) && namesBySql.size < MAX_PREPARED_STATEMENTS) {
    namesBySql.set(sql, `statement_${namesBySql.size}`);
  }
  return namesBySql.get(sql) ?? '';
}

/** Leaves unprepared a search, and a statement for a particular number of rows or ids. */
export function getPrismaStatementName({ sql, args }: { sql: string; args: unknown[] }): string {
  const isVariable = args.length > MAX_PREPARED_PARAMETERS || PARAMETER_LIST.test(sql);
  return isVariable || TEXT_SEARCH.test(sql) ? '' : getStatementName(sql);
}
