const fs = require('node:fs');
const os = require('node:os');
const pg = require('pg');

const { PrerequisiteError } = require('../PrerequisiteError');

const DEFAULT_DATABASE_URL = 'postgres:///registra_dev';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/private/tmp', '/tmp'];
const INSUFFICIENT_PRIVILEGE = '42501';

// For a URL without host or user, SQLx takes the local socket and the OS user. pg has to agree.
pg.defaults.host =
  SOCKET_DIRECTORIES.find((directory) => fs.existsSync(`${directory}/.s.PGSQL.5432`)) ??
  'localhost';
pg.defaults.user = os.userInfo().username;

/**
 * @param {string} [databaseName] replaces the database that `DATABASE_URL` names
 * @returns {string}
 */
function getDatabaseUrl(databaseName) {
  const url = URL.parse(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (!url?.protocol.startsWith('postgres') || url.pathname.length < 2) {
    throw new PrerequisiteError(
      'DATABASE_URL is not valid: write it as postgres://user:password@host:5432/database.',
    );
  }
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function describeConnectionError(error, { host, port, user }) {
  if (/password/i.test(error.message)) {
    return `PostgreSQL needs the right password for "${user}": set DATABASE_URL to postgres://user:password@host:5432/registra_dev.`;
  }
  if (/role .* does not exist/.test(error.message)) {
    return `PostgreSQL has no role "${user}": create it with \`sudo -u postgres createuser --createdb ${user}\`.`;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL refused the connection (${error.message}): check DATABASE_URL.`;
  }
  return `PostgreSQL does not answer at ${host}:${port}: start it, or set DATABASE_URL to a running server.`;
}

/**
 * Calls `operation` with a connection that is closed afterwards.
 * @template Result
 * @param {string} databaseUrl
 * @param {(client: pg.Client) => Promise<Result>} operation
 * @returns {Promise<Result>}
 */
async function runWithClient(databaseUrl, operation) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect().catch((error) => {
      throw new PrerequisiteError(describeConnectionError(error, client));
    });
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Like `runWithClient`, on the `postgres` database, which every cluster has. */
function runWithCluster(operation) {
  return runWithClient(getDatabaseUrl('postgres'), operation);
}

/**
 * @param {string} databaseUrl
 * @param {string} statement
 * @param {unknown[]} [parameters]
 * @returns {Promise<object[]>} the rows
 */
async function queryDatabase(databaseUrl, statement, parameters) {
  const { rows } = await runWithClient(databaseUrl, (client) =>
    client.query(statement, parameters),
  );
  return rows;
}

/** @param {string} databaseUrl from `getDatabaseUrl` */
function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  return runWithCluster(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount > 0) return;
    await client.query(`create database ${pg.escapeIdentifier(name)}`).catch((error) => {
      if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
      throw new PrerequisiteError(
        `The PostgreSQL role "${client.user}" may not create databases: allow it with \`sudo -u postgres psql -c 'alter role "${client.user}" createdb'\`.`,
      );
    });
  });
}

/** @param {string} databaseUrl from `getDatabaseUrl` */
async function dropDatabase(databaseUrl) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runWithCluster((client) => client.query(`drop database if exists ${name} with (force)`));
}

module.exports = {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  queryDatabase,
  runWithCluster,
};
