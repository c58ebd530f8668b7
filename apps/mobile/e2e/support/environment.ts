import { tmpdir } from 'node:os';
import path from 'node:path';

// Everything derives from E2E_PORT, so several runs can share a machine.
export const apiPort = Number(process.env.E2E_PORT ?? 5150);
export const previewPort = apiPort + 1;

export const apiUrl = `http://localhost:${apiPort}`;
export const previewUrl = `http://localhost:${previewPort}`;

export const runDirectory = path.join(tmpdir(), `cranny-e2e-${apiPort}`);
export const serverDirectory = path.resolve(__dirname, '../../../server');

/** The test database, on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432');
  url.pathname = `/cranny_e2e_${apiPort}`;
  return url.href;
}
