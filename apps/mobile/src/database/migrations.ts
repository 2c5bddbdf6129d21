/**
 * `pragma user_version` is the number of applied migrations, so a released one never changes.
 * A synced row is one JSON document, so a new field needs no migration. Synced tables have the
 * names in `SYNCED_TABLES`.
 */
export const MIGRATIONS: readonly string[] = [
  `
  create table purchases (id text primary key, document text not null);
  create table assets (id text primary key, document text not null);
  create table snapshots (id text primary key, document text not null);
  create table attachments (id text primary key, document text not null);
  create table categoryCorrections (id text primary key, document text not null);
  create table recaps (id text primary key, document text not null);

  create index assetsByPurchaseId on assets (document ->> 'purchaseId');
  create index snapshotsByAssetId on snapshots (document ->> 'assetId');
  create index attachmentsByParentId on attachments (document ->> 'parentId');
  create index attachmentsByFileId on attachments (document ->> 'fileId');

  create table syncState (id integer primary key check (id = 1), document text not null);

  create table outbox (
    sequence integer primary key,
    mutationId text not null unique,
    document text not null
  );

  create table rejectedMutations (
    sequence integer primary key,
    mutationId text not null unique,
    document text not null
  );

  create table dirtyRows (tableName text not null, id text not null, primary key (tableName, id));

  create table storedFiles (fileId text primary key);

  create table uploads (
    sequence integer primary key,
    fileId text not null unique,
    mutationId text,
    refusalCode text
  );
  `,
];
