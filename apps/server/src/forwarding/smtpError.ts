/** A sender retries after a 4xx reply, and returns the message to its author after a 5xx reply. */
const REPLY_BY_REASON = {
  unknown_recipient: { responseCode: 550, text: 'Unknown recipient' },
  message_too_large: { responseCode: 552, text: 'Message is larger than 25 MB' },
  rate_limited: {
    responseCode: 450,
    text: 'Too many messages for this recipient, try again later',
  },
  unavailable: { responseCode: 451, text: 'Temporary failure, try again later' },
};

/** smtp-server sends `responseCode` and `message` to the client. */
export class SmtpError extends Error {
  override readonly name = 'SmtpError';
  readonly responseCode: number;

  constructor(reason: keyof typeof REPLY_BY_REASON) {
    const { responseCode, text } = REPLY_BY_REASON[reason];
    super(text);
    this.responseCode = responseCode;
  }
}
