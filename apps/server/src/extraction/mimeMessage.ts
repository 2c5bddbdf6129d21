import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';

import type { OcrPage } from '@inventory/core';
import type { Sender, TextDocument } from '@inventory/extraction';
import { simpleParser, type ParsedMail, type SimpleParserOptions } from 'mailparser';

import { ExtractionError } from './extractionError';
import { findForwardingConfirmation } from './forwardingConfirmation';
import type { MessageParsingOptions, ParsedMessage } from './messageParser';
import { readPdfPages } from './pdfPages';
import { parseSentDate } from './sentDate';

type FileType = { contentType: string; extension: string };

const MESSAGE_FILE_TYPE: FileType = { contentType: 'message/rfc822', extension: '.eml' };
const PDF_FILE_TYPE: FileType = { contentType: 'application/pdf', extension: '.pdf' };

const CHUNK_BYTES = 64 * 1024;
const MAX_ATTACHMENT_DEPTH = 3;
const MAX_PDF_COUNT = 5;
const MESSAGE_ID_PATTERN = /^<([!-~]{1,250})>$/;
const DOMAIN_PATTERN = /@([\p{L}\d.-]{1,253})$/u;

const PARSER_OPTIONS: SimpleParserOptions = {
  // Otherwise an inline message/rfc822 part is merged into the body and loses its headers.
  ignoreEmbedded: true,
  skipHtmlToText: true,
  skipImageLinks: true,
  skipTextToHtml: true,
};

function* splitIntoChunks(bytes: Uint8Array): Generator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
  }
}

/** Streams the message, because mailparser makes several copies of each chunk that it is given. */
function parseMail(rawMessage: Uint8Array): Promise<ParsedMail> {
  const stream = Readable.from(splitIntoChunks(rawMessage), { objectMode: false });
  return simpleParser(stream, PARSER_OPTIONS);
}

/** Some mail programs attach every file as application/octet-stream, so the name counts too. */
function listAttachments(mail: ParsedMail, fileType: FileType): Buffer[] {
  return mail.attachments
    .filter(
      ({ contentType, filename }) =>
        contentType === fileType.contentType ||
        filename?.toLowerCase().endsWith(fileType.extension),
    )
    .map(({ content }) => content);
}

async function readPdfAttachments(mail: ParsedMail): Promise<OcrPage[][]> {
  const pdfFiles = listAttachments(mail, PDF_FILE_TYPE).slice(0, MAX_PDF_COUNT);
  // A damaged or encrypted attachment must not hide the order in the body.
  const results = await Promise.allSettled(pdfFiles.map(readPdfPages));
  return results.filter((result) => result.status === 'fulfilled').map(({ value }) => value);
}

function getSender(mail: ParsedMail): Sender | null {
  const mailbox = mail.from?.value[0];
  return mailbox ? { name: mailbox.name, address: mailbox.address?.toLowerCase() ?? '' } : null;
}

async function convertToDocument(mail: ParsedMail, timeZone: string): Promise<TextDocument> {
  // `mail.date` has no offset, and is the current time when the header is invalid.
  const dateLine = mail.headerLines.find(({ key }) => key === 'date')?.line ?? '';
  return {
    subject: mail.subject ?? '',
    sender: getSender(mail),
    sentDate: parseSentDate(dateLine.slice(dateLine.indexOf(':') + 1), timeZone),
    html: mail.html || '',
    text: mail.text ?? '',
    pdfAttachments: await readPdfAttachments(mail),
  };
}

async function parseAttachedMails(mail: ParsedMail, depth: number): Promise<ParsedMail[]> {
  if (depth > MAX_ATTACHMENT_DEPTH) {
    return [];
  }
  const attachedMails: ParsedMail[] = [];
  for (const content of listAttachments(mail, MESSAGE_FILE_TYPE)) {
    const attachedMail = await parseMail(content);
    attachedMails.push(attachedMail, ...(await parseAttachedMails(attachedMail, depth + 1)));
  }
  return attachedMails;
}

function getMessageId(mail: ParsedMail, rawMessage: Uint8Array): string {
  const headerId = MESSAGE_ID_PATTERN.exec(mail.messageId ?? '')?.[1];
  return headerId ?? `sha256:${createHash('sha256').update(rawMessage).digest('hex')}`;
}

/** Throws an `ExtractionError` when `rawMessage` has no headers. */
export async function parseMimeMessage(
  rawMessage: Uint8Array,
  { timeZone }: MessageParsingOptions,
): Promise<ParsedMessage> {
  const mail = await parseMail(rawMessage);
  if (mail.headers.size === 0) {
    throw new ExtractionError('unreadable', `Not a MIME message: byteLength=${rawMessage.length}`);
  }
  const document = await convertToDocument(mail, timeZone);
  const attachedMails = await parseAttachedMails(mail, 1);
  const attachedDocuments = await Promise.all(
    attachedMails.map((attachedMail) => convertToDocument(attachedMail, timeZone)),
  );
  return {
    messageId: getMessageId(mail, rawMessage),
    senderDomain: DOMAIN_PATTERN.exec(document.sender?.address ?? '')?.[1] ?? null,
    forwardingConfirmation: findForwardingConfirmation(document),
    documents: [document, ...attachedDocuments],
  };
}
