import { simpleParser } from 'mailparser';
import { matchesQuery } from './searchQuery';

const HIDDEN_LABEL_IDS = ['SPAM', 'TRASH'];
// History IDs are 64-bit integers with gaps.
const INITIAL_HISTORY_ID = 2n ** 60n;
const HISTORY_ID_STEP = 7n;
const MESSAGE_ID_TIME_SHIFT = 20n;

export type FakeMessage = {
  id: string;
  threadId: string;
  historyId: bigint;
  labelIds: string[];
  receivedAt: Date;
  subject: string;
  rawMessage: Buffer;
};

type MessageOptions = Partial<Pick<FakeMessage, 'labelIds' | 'receivedAt' | 'threadId'>>;

export type GmailRequest = {
  method: 'getProfile' | 'history.list' | 'messages.list' | 'messages.get';
  messageId?: string;
};

export type GmailFailure = { status: number; reason: string; message?: string };

export class FakeMailbox {
  readonly address: string;
  /** Every authenticated request to the Gmail API, in order. */
  readonly requests: GmailRequest[] = [];
  readonly refreshTokens = new Set<string>();
  readonly accessTokens = new Set<string>();
  /** Runs before each request. The request waits for it, and fails if it returns a failure. */
  interceptRequest?: (request: GmailRequest) => Promise<GmailFailure | undefined>;
  historyId = INITIAL_HISTORY_ID;
  private oldestHistoryId = INITIAL_HISTORY_ID;
  private readonly messageById = new Map<string, FakeMessage>();

  constructor(address: string) {
    this.address = address;
  }

  async addMessage(
    rawMessage: string | Buffer,
    options: MessageOptions = {},
  ): Promise<FakeMessage> {
    const [headerText = ''] = rawMessage.toString().split(/\r?\n\r?\n/, 1);
    const { subject = '' } = await simpleParser(headerText);
    const { labelIds = ['INBOX'], receivedAt = new Date() } = options;
    this.historyId += HISTORY_ID_STEP;
    const timeBits = BigInt(receivedAt.getTime()) << MESSAGE_ID_TIME_SHIFT;
    const id = (timeBits + this.historyId - INITIAL_HISTORY_ID).toString(16);
    const message = {
      id,
      threadId: options.threadId ?? id,
      historyId: this.historyId,
      labelIds,
      receivedAt,
      subject,
      rawMessage: Buffer.from(rawMessage),
    };
    this.messageById.set(id, message);
    return message;
  }

  findMessage(messageId: string): FakeMessage | undefined {
    return this.messageById.get(messageId);
  }

  deleteMessage(messageId: string): void {
    this.messageById.delete(messageId);
  }

  /** Returns the newest message first. */
  searchMessages(query: string): FakeMessage[] {
    return [...this.messageById.values()]
      .filter(({ labelIds }) => !labelIds.some((labelId) => HIDDEN_LABEL_IDS.includes(labelId)))
      .filter((message) => matchesQuery(message, query))
      .sort((first, second) => second.receivedAt.getTime() - first.receivedAt.getTime());
  }

  /** Returns undefined when `startHistoryId` has expired. */
  listAddedMessages(startHistoryId: bigint): FakeMessage[] | undefined {
    if (startHistoryId < this.oldestHistoryId) {
      return undefined;
    }
    return [...this.messageById.values()].filter(({ historyId }) => historyId > startHistoryId);
  }

  expireHistory(): void {
    this.historyId += HISTORY_ID_STEP;
    this.oldestHistoryId = this.historyId;
  }

  revokeTokens(): void {
    this.refreshTokens.clear();
    this.accessTokens.clear();
  }
}
