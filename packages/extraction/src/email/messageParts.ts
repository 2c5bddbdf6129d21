import { readHtml } from '../normalize/htmlLines';
import { joinLabelledValues } from '../normalize/labelledValues';
import { cleanText, type Line } from '../normalize/line';
import { readPages } from '../normalize/pageLines';
import { readPlainText } from '../normalize/plainTextLines';
import { moveValuesAfterLabels } from '../normalize/readingOrder';
import { restoreFlattenedCents } from './flattenedCents';
import { unwrapForward, type Message } from './forwardedMessage';
import { removeRecommendations } from './recommendations';
import type { TextDocument } from './textDocument';

function normalizeLines(lines: Line[]): Line[] {
  const orderedLines = moveValuesAfterLabels(removeRecommendations(lines));
  return restoreFlattenedCents(joinLabelledValues(orderedLines));
}

/** Normalizes the HTML body, the text body and each PDF, in that order. Empty parts are omitted. */
export function listMessageParts(document: TextDocument): Message[] {
  const { sender, sentDate, text, pdfAttachments } = document;
  const html = readHtml(document.html);
  const headers = {
    subject: cleanText(document.subject) || html.title,
    sender: sender && { name: cleanText(sender.name), address: cleanText(sender.address) },
    sentDate,
  };
  const bodies = [html.lines, readPlainText(text)]
    .filter((lines) => lines.length > 0)
    .map((lines) => unwrapForward({ ...headers, lines }));
  const originalHeaders = bodies[0] ?? unwrapForward({ ...headers, lines: [] });
  const attachments = pdfAttachments.map((pages) => ({
    ...originalHeaders,
    lines: readPages(pages),
  }));
  return [...bodies, ...attachments].map((part) => ({
    ...part,
    lines: normalizeLines(part.lines),
  }));
}
