import type { LucideIcon } from 'lucide-react-native';

/** A button that another component draws. */
export type Action = { label: string; icon?: LucideIcon; onPress: () => void };
