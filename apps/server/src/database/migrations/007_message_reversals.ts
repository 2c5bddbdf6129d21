export const MESSAGE_REVERSALS_MIGRATION = `
  ALTER TABLE inbound_messages ADD unmatched_reversal_id uuid;
`;
