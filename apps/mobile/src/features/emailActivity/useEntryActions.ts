import type { EmailActivityEntry, EmailOutcome } from '@inventory/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Forward from 'lucide-react-native/icons/forward';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { Action } from '../../components';
import { useOpenUrl } from '../../device/useOpenUrl';
import { useRootNavigation } from '../../navigation';
import { useReviewCount } from '../../sync';

/** The outcomes after which the user can own something that is not in the inventory. */
const MANUAL_ENTRY_OUTCOMES: EmailOutcome[] = [
  'failed',
  'not_purchase',
  'not_physical',
  'below_minimum_price',
];

/** Returns what the user can do about an email, with the main action first. */
export function useEntryActions({
  outcome,
  merchant,
  reviewItemCount,
  gmailUrl,
}: EmailActivityEntry): Action[] {
  const navigation = useRootNavigation();
  const openUrl = useOpenUrl();
  const hasPendingReview = useReviewCount() > 0;

  const actions: Action[] = [];
  if (MANUAL_ENTRY_OUTCOMES.includes(outcome)) {
    actions.push({
      label: 'Add manually',
      icon: PencilLine,
      onPress: () => navigation.navigate('AssetForm', { initialValues: { merchant } }),
    });
  }
  if (reviewItemCount > 0 && hasPendingReview) {
    actions.push({
      label: 'Review items',
      icon: ListChecks,
      onPress: () => navigation.navigate('Review'),
    });
  }
  if (outcome === 'forwarding_confirmation') {
    actions.push({
      label: 'Set up forwarding',
      icon: Forward,
      onPress: () => navigation.navigate('Forwarding'),
    });
  }
  if (gmailUrl !== null) {
    actions.push({
      label: 'Open email in Gmail',
      icon: ExternalLink,
      onPress: () => openUrl(gmailUrl),
    });
  }
  return actions;
}
