export const GMAIL_MIGRATION = `
  CREATE TABLE gmail_authorizations (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    state_hash text NOT NULL,
    encrypted_code_verifier bytea NOT NULL,
    import_period text NOT NULL CHECK (import_period IN ('one_year', 'three_years', 'everything')),
    status text NOT NULL CHECK (status IN ('pending', 'exchanging', 'completed', 'failed')),
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE gmail_connections (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    mailbox_address text NOT NULL,
    encrypted_grant bytea NOT NULL,
    status text NOT NULL DEFAULT 'connected' CHECK (status IN ('connected', 'error')),
    next_step text NOT NULL DEFAULT 'check' CHECK (next_step IN ('check', 'search', 'fetch')),
    next_step_at timestamptz NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    history_id text,
    pending_history_id text,
    search_start_at timestamptz,
    page_token text,
    sync_started_at timestamptz,
    last_sync_at timestamptz
  );
  CREATE INDEX ON gmail_connections (mailbox_address);
  CREATE INDEX ON gmail_connections (next_step_at) WHERE status = 'connected';

  -- It has no user_id, because a pending revocation has to outlive the account.
  CREATE TABLE gmail_revocations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    encrypted_grant bytea NOT NULL
  );

  CREATE INDEX ON inbound_messages (user_id, attempt_count, external_id DESC)
    WHERE source = 'gmail' AND outcome = 'queued';
`;
