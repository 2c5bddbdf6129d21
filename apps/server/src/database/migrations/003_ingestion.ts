export const INGESTION_MIGRATION = `
  CREATE TABLE inbound_messages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    source text NOT NULL CHECK (source IN ('gmail', 'forward')),
    external_id text,
    gmail_mailbox_address text,
    gmail_thread_id text,
    received_at timestamptz NOT NULL,
    gmail_received_at timestamptz,
    encrypted_body bytea,
    attempt_count integer NOT NULL DEFAULT 0,
    last_attempt_at timestamptz,
    outcome text NOT NULL DEFAULT 'queued' CHECK (outcome IN (
      'queued', 'items_added', 'already_imported', 'not_physical', 'below_minimum_price',
      'possible_return', 'unmatched_reversal', 'forwarding_confirmation', 'not_purchase', 'failed'
    )),
    merchant short_text,
    sender_domain text,
    added_item_count integer NOT NULL DEFAULT 0,
    review_item_count integer NOT NULL DEFAULT 0,
    UNIQUE (user_id, gmail_mailbox_address, external_id),
    CONSTRAINT gmail_message_is_identified CHECK (
      source <> 'gmail' OR num_nulls(external_id, gmail_mailbox_address, gmail_thread_id) = 0
    ),
    CONSTRAINT only_queued_forward_has_body
      CHECK ((encrypted_body IS NOT NULL) = (source = 'forward' AND outcome = 'queued'))
  );
  -- Ciphertext does not compress.
  ALTER TABLE inbound_messages ALTER encrypted_body SET STORAGE EXTERNAL;
  CREATE INDEX ON inbound_messages (user_id, received_at);
  CREATE INDEX ON inbound_messages (source, received_at) WHERE outcome = 'queued';

  -- The purchase and asset IDs have no foreign key, because these rows outlive a deletion.
  CREATE TABLE known_orders (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    order_key text COLLATE "C" NOT NULL,
    purchase_id uuid NOT NULL,
    order_date date,
    has_short_id boolean NOT NULL,
    items jsonb NOT NULL,
    has_item_keys boolean NOT NULL,
    placeholder_asset_id uuid,
    import_id uuid,
    items_import_id uuid,
    PRIMARY KEY (user_id, order_key, purchase_id)
  );

  CREATE TABLE known_items (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    item_key text COLLATE "C" NOT NULL,
    import_id uuid,
    PRIMARY KEY (user_id, item_key)
  );

  CREATE TABLE known_reversals (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    order_key text COLLATE "C" NOT NULL,
    reversal_date date,
    total_minor amount_minor,
    item_name_keys text[] NOT NULL
  );
  CREATE INDEX ON known_reversals (user_id, order_key);

  CREATE INDEX ON purchases (total_minor, user_id) WHERE total_minor IS NOT NULL;
`;
