export const IMPORT_MIGRATION = `
  -- A user has one draft, which bounds the storage for files that are never imported.
  CREATE TABLE import_drafts (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    file_name short_text NOT NULL,
    encrypted_content bytea NOT NULL,
    created_at timestamptz NOT NULL
  );
  -- Ciphertext does not compress.
  ALTER TABLE import_drafts ALTER encrypted_content SET STORAGE EXTERNAL;

  CREATE TABLE file_imports (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    file_name short_text NOT NULL,
    item_count integer NOT NULL,
    review_item_count integer NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
  );
`;
