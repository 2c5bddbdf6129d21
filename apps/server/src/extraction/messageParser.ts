import type { ForwardingConfirmation } from '@inventory/core';
import type { TextDocument } from '@inventory/extraction';

export type ParsedForwardingConfirmation = Omit<ForwardingConfirmation, 'receivedAt'>;

export type ParsedMessage = {
  /** The Message-ID without angle brackets, or a hash of the content when the header is missing. */
  messageId: string;
  senderDomain: string | null;
  forwardingConfirmation: ParsedForwardingConfirmation | null;
  /** The message itself, followed by the messages attached to it. */
  documents: TextDocument[];
};

export type MessageParsingOptions = {
  /** The user's IANA time zone, in which a Date header in UTC is read. */
  timeZone: string;
};

export type MessageParser = {
  /** Decodes a raw MIME message. Rejects with an `ExtractionError`. */
  parseMessage: (rawMessage: Uint8Array, options: MessageParsingOptions) => Promise<ParsedMessage>;
};
