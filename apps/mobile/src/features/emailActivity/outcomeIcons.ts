import type { EmailOutcome } from '@inventory/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Forward from 'lucide-react-native/icons/forward';
import Funnel from 'lucide-react-native/icons/funnel';
import Mail from 'lucide-react-native/icons/mail';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Tone } from '../../components';

export const ICON_BY_OUTCOME: Record<EmailOutcome, { icon: LucideIcon; tone: Tone }> = {
  queued: { icon: Clock, tone: 'neutral' },
  items_added: { icon: PackageCheck, tone: 'positive' },
  already_imported: { icon: CopyCheck, tone: 'neutral' },
  not_physical: { icon: CloudDownload, tone: 'neutral' },
  below_minimum_price: { icon: Funnel, tone: 'neutral' },
  possible_return: { icon: Undo2, tone: 'warning' },
  unmatched_reversal: { icon: Undo2, tone: 'neutral' },
  forwarding_confirmation: { icon: Forward, tone: 'positive' },
  not_purchase: { icon: Mail, tone: 'neutral' },
  failed: { icon: CircleAlert, tone: 'negative' },
};
