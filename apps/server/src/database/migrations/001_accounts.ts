export const ACCOUNTS_MIGRATION = `
  CREATE DOMAIN currency_code AS text CHECK (VALUE ~ '^[A-Z]{3}$');

  CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    password_hash text,
    forwarding_alias text NOT NULL UNIQUE,
    forwarding_confirmation jsonb,
    home_currency currency_code NOT NULL,
    time_zone text NOT NULL,
    appearance text NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark')),
    is_recap_enabled boolean NOT NULL DEFAULT false,
    recap_weekday smallint NOT NULL DEFAULT 1 CHECK (recap_weekday BETWEEN 1 AND 7),
    minimum_item_price jsonb,
    sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
    sync_version bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
  );

  CREATE TABLE sessions (
    token_hash text PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    last_used_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (user_id);

  CREATE TABLE sign_in_challenges (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    purpose text NOT NULL CHECK (purpose IN ('sign_in', 'sign_up', 'reset_password')),
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sign_in_challenges (email);

  -- user_id has no foreign key, because these rows outlive the user.
  CREATE TABLE account_cleanups (
    user_id uuid NOT NULL,
    step_name text NOT NULL,
    input bytea,
    PRIMARY KEY (user_id, step_name)
  );
`;
