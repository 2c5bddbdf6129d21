import { buildTable, extractItemTuples } from '../../test/fixtures';

// Each fixture has the structure of a shop's default email, for two mugs at 9.00.
const ROWS_BY_SHOP = {
  Shopify: [
    ['Order summary'],
    [
      '<img>',
      '<b>Stoneware mug&nbsp;×&nbsp;2</b><br>Blue<br>SPRING (-$2.00)',
      '<del>$20.00</del><p>$18.00</p>',
    ],
    ['Subtotal', '$18.00'],
    ['Shipping', '$4.00'],
    ['Total', '$22.00 USD'],
    ['You saved $2.00'],
  ],
  WooCommerce: [
    ['Product', 'Quantity', 'Price'],
    [
      buildTable(['<img alt="Stoneware mug">', 'Stoneware mug<div>Glaze: Oat</div>']),
      '×2',
      '$18.00',
    ],
    ['Subtotal:', '$18.00'],
    ['Shipping:', '$4.00 via Flat rate'],
    ['Total:', '$22.00'],
  ],
  Magento: [
    ['Items', 'Qty', 'Price'],
    ['<p>Stoneware mug</p><p>SKU: MG-1</p><dl><dt>Glaze</dt><dd>Oat</dd></dl>', '2', '$18.00'],
    ['Subtotal', '$18.00'],
    ['Shipping &amp; Handling', '$4.00'],
    ['Grand Total', '$22.00'],
  ],
  PrestaShop: [
    ['Reference', 'Product', 'Unit price', 'Quantity', 'Total price'],
    ['MG_1', '<b>Stoneware mug</b>', '9,00 €', '2', '18,00 €'].map((text) => buildTable([text])),
    ['Products', '18,00 €'],
    ['Shipping', '4,00 €'],
    ['Total paid', '22,00 €'],
  ],
  Amazon: [
    [
      '<img alt="Stoneware mug">',
      buildTable(['<a>Stoneware mu...</a>'], ['Quantity: 2'], ['<sup>$</sup>9<sup>00</sup>']),
    ],
    ['Total', '$19.44'],
    ['Keep shopping for'],
    ['Teapot', '$19.44'],
  ],
  eBay: [
    ['<img alt="Stoneware mug">'],
    ['<a>Stoneware mug</a>'],
    ['Total: £18.00'],
    ['Order number: 01-00000-00001'],
    ['Quantity: 2'],
    ['Order details'],
    ['Postage', 'Free'],
    ['Total charged to<br>x -1234', '£18.00'],
  ],
  PayPal: [
    ['Description', 'Unit price', 'Qty', 'Amount'],
    ['Stoneware mug<br>Item #: 7', '$9.00 USD', '2', '$18.00 USD'],
    ['Shipping and handling', '$4.00 USD'],
    ['Total', '$22.00 USD'],
    ['Payment', '$22.00 USD'],
  ],
};

test.each(Object.entries(ROWS_BY_SHOP))('reads the layout of %s', (_, rows) => {
  expect(extractItemTuples({ html: buildTable(...rows) })).toEqual([['Stoneware mug', 2, 900]]);
});
