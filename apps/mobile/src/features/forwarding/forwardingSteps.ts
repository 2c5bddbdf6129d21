export type MailProvider = 'gmail' | 'outlook' | 'other';

export type ForwardingStep = {
  title: string;
  text: string;
  /** A search that the user pastes into the mail provider's filter. */
  searchQuery?: string;
};

export const MAIL_PROVIDER_OPTIONS: { value: MailProvider; label: string }[] = [
  { value: 'gmail', label: 'Gmail' },
  { value: 'outlook', label: 'Outlook' },
  { value: 'other', label: 'Other' },
];

const SUBJECT_CONDITION_STEP: ForwardingStep = {
  title: 'Pick out your orders',
  text: 'Have the rule look for “order”, “receipt” or “refund” in the subject, in the language your shops use.',
};

export const STEPS_BY_MAIL_PROVIDER: Record<MailProvider, ForwardingStep[]> = {
  gmail: [
    {
      title: 'Add the address',
      text: 'On a computer, open Gmail’s settings. Under “Forwarding and POP/IMAP”, choose “Add a forwarding address”.',
    },
    {
      title: 'Confirm it here',
      text: 'Gmail sends a confirmation, which appears at the top of this screen.',
    },
    {
      title: 'Forward only your orders',
      text: 'Run this search in Gmail. In the search options, choose “Create filter” and tick “Forward it to”.',
      searchQuery: 'subject:(order OR ordered OR receipt OR refund)',
    },
  ],
  outlook: [
    {
      title: 'Add a rule',
      text: 'In Outlook on the web, open Settings, then Mail, then Rules, and choose “Add new rule”.',
    },
    SUBJECT_CONDITION_STEP,
    {
      title: 'Redirect them',
      text: 'Choose the action “Redirect to”, paste your forwarding address and save.',
    },
  ],
  other: [
    {
      title: 'Add a rule',
      text: 'On your email provider’s website, look in the settings for “Rules” or “Filters”.',
    },
    SUBJECT_CONDITION_STEP,
    {
      title: 'Forward them',
      text: 'Choose to forward a copy, paste your forwarding address and save.',
    },
  ],
};
