import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { CheckIndicator } from '../controls/CheckIndicator';
import { SwitchIndicator } from '../controls/SwitchIndicator';
import { Icon } from '../icons/Icon';

export type AccessoryType =
  'chevron' | 'disclosure' | 'external' | 'switch' | 'radio' | 'checkbox' | 'none';

type RowAccessoryProps = { type: AccessoryType; isChecked: boolean };

export function RowAccessory({ type, isChecked }: RowAccessoryProps): ReactElement | null {
  switch (type) {
    case 'chevron':
      return <Icon icon={ChevronRight} size={18} color="textSecondary" />;
    case 'disclosure':
      return <Icon icon={isChecked ? ChevronUp : ChevronDown} size={18} color="textSecondary" />;
    case 'external':
      return <Icon icon={ArrowUpRight} size={18} color="textSecondary" />;
    case 'switch':
      return <SwitchIndicator isChecked={isChecked} />;
    case 'radio':
    case 'checkbox':
      return <CheckIndicator isChecked={isChecked} />;
    case 'none':
      return null;
  }
}
