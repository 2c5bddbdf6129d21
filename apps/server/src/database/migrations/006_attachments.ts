export const ATTACHMENTS_MIGRATION = `
  CREATE TABLE files (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    size_bytes bigint NOT NULL CHECK (size_bytes > 0),
    PRIMARY KEY (user_id, id)
  );
`;
