import type { ImportOutcome } from '@inventory/core';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Funnel from 'lucide-react-native/icons/funnel';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import Sigma from 'lucide-react-native/icons/sigma';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Tone } from '../../../components';

type OutcomeDescription = { icon: LucideIcon; tone: Tone; title: string; explanation: string };

export const DESCRIPTION_BY_OUTCOME: Record<ImportOutcome, OutcomeDescription> = {
  added: {
    icon: Plus,
    tone: 'positive',
    title: 'Ready to add',
    explanation: 'These are added as they are.',
  },
  pending_review: {
    icon: Inbox,
    tone: 'warning',
    title: 'To review',
    explanation: 'These wait in Review, because a detail is missing or you may have them already.',
  },
  already_imported: {
    icon: CheckCheck,
    tone: 'neutral',
    title: 'Already there',
    explanation:
      'These came in before, so they aren’t added again, even if you’ve deleted them since.',
  },
  not_physical: {
    icon: Utensils,
    tone: 'neutral',
    title: 'Food or digital',
    explanation: 'We guessed from the names. Tick anything you want to add anyway.',
  },
  below_minimum_price: {
    icon: Funnel,
    tone: 'neutral',
    title: 'Under your minimum',
    explanation: 'Lower “Skip items under” to add these.',
  },
  cancelled: {
    icon: Ban,
    tone: 'neutral',
    title: 'Cancelled',
    explanation: 'These are marked as cancelled, or have a quantity of 0.',
  },
  not_item: {
    icon: Sigma,
    tone: 'neutral',
    title: 'Not items',
    explanation: 'These rows are totals, headings or folders.',
  },
  invalid: {
    icon: CircleAlert,
    tone: 'negative',
    title: 'Can’t be read',
    explanation: 'Fix these lines and import the file again. Nothing is added twice.',
  },
};
