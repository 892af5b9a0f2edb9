import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const DUPLICATE_DATABASE = '42P04';
// Debian's server trusts local users on this socket but asks for a password over TCP.
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

export class DatabaseUnreachableError extends Error {}

function getServerUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const query = existsSync(DEBIAN_SOCKET_DIRECTORY) ? `?host=${DEBIAN_SOCKET_DIRECTORY}` : '';
  return `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres${query}`;
}

function getDatabaseUrl(databaseName) {
  const url = new URL(getServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on the server's maintenance database. */
export async function queryServer(text, values) {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres') });
  try {
    await client.connect();
  } catch (error) {
    throw new DatabaseUnreachableError(
      `Cannot reach PostgreSQL (${error.message}). Set DATABASE_URL=postgres://user:password@host:5432/handstamp_dev`,
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseName) {
  const { rowCount } = await queryServer('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount > 0) return;
  try {
    await queryServer(
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    // Two servers that start together race to create it.
    if (error.code !== DUPLICATE_DATABASE && error.table !== 'pg_database') throw error;
  }
}

export async function prepareDevDatabase() {
  const databaseUrl = process.env.DATABASE_URL ?? getDatabaseUrl('handstamp_dev');
  await createDatabaseIfMissing(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  return databaseUrl;
}

export async function createTemporaryDatabase() {
  const databaseName = `handstamp_temp_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(databaseName);
  return {
    databaseName,
    databaseUrl: getDatabaseUrl(databaseName),
    drop: () => queryServer(`drop database ${databaseName} with (force)`),
  };
}
