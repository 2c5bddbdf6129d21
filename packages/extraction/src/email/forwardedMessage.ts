import type { CalendarDate } from '@inventory/core';

import { findDate } from '../dates/dates';
import type { Sender } from '../fields/merchant';
import { compileLabels } from '../labels/labels';
import { createKey } from '../labels/phraseSet';
import type { Line } from '../normalize/line';

/** The headers of a message with the lines of one of its parts. */
export type Message = {
  subject: string;
  sender: Sender | null;
  sentDate: CalendarDate | null;
  lines: Line[];
};

const HEADER_NAMES = ['fromHeader', 'dateHeader', 'subjectHeader', 'recipientHeader'] as const;

type HeaderName = (typeof HEADER_NAMES)[number];
type QuotedHeader = { name: HeaderName; value: string; lineIndex: number; endIndex: number };

const HEADER_LABELS = HEADER_NAMES.map((name) => ({ name, labels: compileLabels(name) }));
const FORWARD_PREFIXES = compileLabels('forwardPrefix');

/** A wrapped value or an unknown header can separate two headers of one block. */
const MAX_HEADER_GAP = 2;
const ADDRESS_PATTERN = /[\w.+=-]{1,64}@[\w.-]+/;

function parseHeader(lines: Line[], lineIndex: number): QuotedHeader | null {
  const [, label, value = ''] = /^([^:]{1,20}): ?(.*)$/.exec(lines[lineIndex]?.text ?? '') ?? [];
  const header = label && HEADER_LABELS.find(({ labels }) => labels.matchesWhole(createKey(label)));
  if (!header) {
    return null;
  }
  // Thunderbird puts the label and the value in separate cells.
  return value === ''
    ? {
        name: header.name,
        value: lines[lineIndex + 1]?.text ?? '',
        lineIndex,
        endIndex: lineIndex + 2,
      }
    : { name: header.name, value, lineIndex, endIndex: lineIndex + 1 };
}

function listHeaderBlocks(lines: Line[]): QuotedHeader[][] {
  const blocks: QuotedHeader[][] = [];
  for (const header of lines.flatMap((_, index) => parseHeader(lines, index) ?? [])) {
    const block = blocks.at(-1) ?? [];
    const gap = header.lineIndex - (block.at(-1)?.endIndex ?? -Infinity);
    if (gap <= MAX_HEADER_GAP) {
      block.push(header);
    } else {
      blocks.push([header]);
    }
  }
  return blocks;
}

function getValue(block: QuotedHeader[], headerName: HeaderName): string {
  return block.findLast(({ name }) => name === headerName)?.value ?? '';
}

function parseSender(value: string): Sender {
  const [name = ''] = value.split(/[<[]/);
  const address = ADDRESS_PATTERN.exec(value)?.[0].toLowerCase() ?? '';
  return { name: name.replaceAll('"', '').trim(), address };
}

/** A forward can be months later than the original, so "AM" or "PM" decides how to read 3/4/26. */
function parseHeaderDate(value: string, forwardDate: CalendarDate | null): CalendarDate | null {
  const monthFirstDate = findDate(value, { referenceDate: null, isMonthFirst: true })?.date;
  if (
    monthFirstDate &&
    /\b[AP]M\b/.test(value) &&
    monthFirstDate <= (forwardDate ?? monthFirstDate)
  ) {
    return monthFirstDate;
  }
  return findDate(value, { referenceDate: forwardDate, isMonthFirst: false })?.date ?? null;
}

/**
 * Returns the innermost message of an inline forward, or `message` if it is not a forward. Mail
 * programs differ in their separator line, but all quote the original From and Subject headers.
 */
export function unwrapForward(message: Message): Message {
  const block = listHeaderBlocks(message.lines).findLast(
    (headers) => getValue(headers, 'fromHeader') && getValue(headers, 'subjectHeader'),
  );
  if (!block) {
    const isForward = FORWARD_PREFIXES.matchesWhole(createKey(message.subject.split(':')[0] ?? ''));
    // The headers of a forward are the user's, and say nothing about the order.
    return isForward ? { ...message, sender: null, sentDate: null } : message;
  }
  return {
    subject: getValue(block, 'subjectHeader'),
    sender: parseSender(getValue(block, 'fromHeader')),
    sentDate: parseHeaderDate(getValue(block, 'dateHeader'), message.sentDate),
    lines: message.lines.slice(block.at(-1)?.endIndex),
  };
}
