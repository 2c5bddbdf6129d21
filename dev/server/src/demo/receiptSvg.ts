import { formatDate, formatPrice, type Asset, type Purchase } from '@inventory/core';

const LOCALE = 'en-US';
const RECEIPT_WIDTH = 600;
const MARGIN = 40;
const LINE_HEIGHT = 48;
const HEADER_HEIGHT = 220;
const FOOTER_HEIGHT = 330;
const MAX_LABEL_LENGTH = 22;

type Receipt = Pick<Purchase, 'merchant' | 'orderDate' | 'currency'> & {
  items: Pick<Asset, 'name' | 'quantity' | 'unitPriceMinor'>[];
};

function formatText(text: string): string {
  return `<![CDATA[${text.toUpperCase()}]]>`;
}

function drawAmountLine(label: string, amountText: string, y: number): string {
  return `<text x="${MARGIN}" y="${y}">${formatText(label.slice(0, MAX_LABEL_LENGTH))}</text>
    <text x="${RECEIPT_WIDTH - MARGIN}" y="${y}" text-anchor="end">${amountText}</text>`;
}

/** Returns an SVG image of a paper receipt. */
export function drawReceiptSvg({ merchant, orderDate, currency, items }: Receipt): string {
  const formatAmount = (amountMinor: number): string =>
    formatPrice({ amountMinor, currency }, LOCALE);
  const lines = items.map(({ name, quantity, unitPriceMinor }) => ({
    label: quantity > 1 ? `${quantity} x ${name}` : name,
    amountMinor: quantity * (unitPriceMinor ?? 0),
  }));
  const lineElements = lines.map(({ label, amountMinor }, index) =>
    drawAmountLine(label, formatAmount(amountMinor), HEADER_HEIGHT + (index + 1) * LINE_HEIGHT),
  );
  const totalMinor = lines.reduce((sumMinor, { amountMinor }) => sumMinor + amountMinor, 0);
  const footerY = HEADER_HEIGHT + (lines.length + 1) * LINE_HEIGHT;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${RECEIPT_WIDTH}"
      height="${footerY + FOOTER_HEIGHT}" font-family="monospace" font-size="26" fill="#262626">
    <rect width="100%" height="100%" fill="#FBFAF5"/>
    <g text-anchor="middle">
      <text x="300" y="105" font-size="40" font-weight="bold">${formatText(merchant ?? '')}</text>
      <text x="300" y="160">${orderDate ? formatText(formatDate(orderDate, LOCALE)) : ''}</text>
    </g>
    <path d="M40 205H560M40 ${footerY}H560" stroke="#888" stroke-width="2" stroke-dasharray="8 6"/>
    ${lineElements.join('')}
    <g transform="translate(0 ${footerY})">
      <g font-size="32" font-weight="bold">${drawAmountLine('Total', formatAmount(totalMinor), 64)}</g>
      <path d="M90 170H510" stroke="#262626" stroke-width="90" stroke-dasharray="5 4 10 4 3 8 8 3 4 7"/>
      <text x="300" y="275" text-anchor="middle">THANK YOU</text>
    </g>
  </svg>`;
}
