// Changes a test's own database directly in SQL, without the server.
import { queryDatabase } from '../../dev/backend/database';

/** Runs `statements` in one transaction, in which `audit_entries` is not append-only. */
export async function rewriteDatabase({ databaseUrl }, statements) {
  await queryDatabase(
    databaseUrl,
    `alter table audit_entries disable trigger audit_entries_append_only;
     ${statements};
     alter table audit_entries enable trigger audit_entries_append_only`,
  );
}

/** @returns {Promise<() => Promise<void>>} Puts the records and the trail back as they are now. */
export async function backUpHistory(backend) {
  await queryDatabase(
    backend.databaseUrl,
    `create schema backup;
     create table backup.records as table records;
     create table backup.workspaces as table workspaces`,
  );
  return () =>
    rewriteDatabase(
      backend,
      `delete from records;
       insert into records table backup.records;
       delete from audit_entries using backup.workspaces saved
         where workspace_id = saved.id and sequence > saved.last_sequence;
       update workspaces set last_sequence = saved.last_sequence, last_hash = saved.last_hash
         from backup.workspaces saved where workspaces.id = saved.id`,
    );
}
