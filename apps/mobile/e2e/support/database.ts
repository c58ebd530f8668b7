import { Client, type QueryResultRow } from 'pg';

import { getDatabaseUrl } from './environment';

/** Reads the test database, for what the API rightly no longer returns. */
export async function queryDatabase(sql: string, values: unknown[]): Promise<QueryResultRow[]> {
  const client = new Client(getDatabaseUrl());
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}
