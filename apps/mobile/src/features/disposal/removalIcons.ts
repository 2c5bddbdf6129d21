import type { RemovalReason } from '@inventory/core';
import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Siren from 'lucide-react-native/icons/siren';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const ICON_BY_REMOVAL_REASON: Record<RemovalReason, LucideIcon> = {
  returned: Undo2,
  stolen: Siren,
  lost: MapPinOff,
  damaged: Flame,
  donated: HandHeart,
};
