import { raw, sql } from '../../server/core/sql.js';
import { waitForJobs } from '../support/waitForJobs.js';

// A refused guess is meant to be counted, and hints are not product data.
const UNCOMPARED_TABLES = ['attempt_counters', 'socket_io_attachments'];

// In order of creation, so every table follows those that its foreign keys reference.
function listTables(db) {
  return db.queryRows(sql`
    select c.relname as name, string_agg(quote_ident(a.attname), ', ') as writable_columns
    from pg_class c join pg_attribute a on a.attrelid = c.oid
    where c.relnamespace = 'public'::regnamespace and c.relkind = 'r'
      and a.attnum > 0 and a.attgenerated = '' and not a.attisdropped
    group by c.oid order by c.oid`);
}

// A function keeps its query plans between calls.
function buildRestoreFunction(tables) {
  const deletions = tables.toReversed().map(({ name }) => `delete from ${name};`);
  const insertions = tables.map(
    ({ name, writableColumns }) => `
      insert into ${name} (${writableColumns}) overriding system value
      select ${writableColumns} from snapshot.${name};`,
  );
  return raw(`
    create function snapshot.restore_tables() returns void language plpgsql as $$
    begin ${deletions.join('')} ${insertions.join('')} end $$`);
}

function buildChecksumQuery(tables) {
  const columns = tables.map(
    ({ name }) => `(select sum(hashtext(record::text)) from ${name} record) as ${name}`,
  );
  return raw(`select ${columns.join(', ')}`);
}

/** Copies every product table, to compare with and to restore later. */
export async function createDatabaseSnapshot(db) {
  await waitForJobs(db);
  const tables = await listTables(db);
  await db.execute(sql`create schema snapshot`);
  for (const { name } of tables)
    await db.execute(raw(`create table snapshot.${name} as table ${name}`));
  await db.execute(buildRestoreFunction(tables));

  const checksumQuery = buildChecksumQuery(
    tables.filter(({ name }) => !UNCOMPARED_TABLES.includes(name)),
  );
  const originalChecksums = await db.queryRow(checksumQuery);

  return {
    async listChangedTables() {
      const checksums = await db.queryRow(checksumQuery);
      return Object.keys(checksums).filter((name) => checksums[name] !== originalChecksums[name]);
    },
    restoreTables: () => db.execute(sql`select snapshot.restore_tables()`),
  };
}
