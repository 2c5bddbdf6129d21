// Removes the Intl features that Node has and Hermes lacks, so that using one fails a test.

const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

for (const memberName of MISSING_INTL_MEMBERS) {
  delete Intl[memberName];
}

delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatRange;

// The remaining features are missing on iOS only, but the app shares its code between platforms.
delete Intl.NumberFormat.prototype.formatToParts;

Intl.NumberFormat = class extends Intl.NumberFormat {
  constructor(locales, options = {}) {
    if (options.notation === 'compact' || options.signDisplay) {
      throw new RangeError(
        `Hermes on iOS supports neither compact notation nor signDisplay: options=${JSON.stringify(options)}`,
      );
    }
    super(locales, options);
  }
};
