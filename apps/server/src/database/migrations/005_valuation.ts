export const VALUATION_MIGRATION = `
  ALTER TABLE assets ADD COLUMN market_price_query text;

  CREATE TABLE checkpoints (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    job_name text NOT NULL,
    sync_version bigint,
    next_run_at timestamptz,
    PRIMARY KEY (user_id, job_name)
  );

  CREATE TABLE exchange_rates (
    date date PRIMARY KEY,
    units_per_euro jsonb NOT NULL,
    fetched_at timestamptz NOT NULL
  );
`;
