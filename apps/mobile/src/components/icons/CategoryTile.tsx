import type { Category } from '@inventory/core';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Car from 'lucide-react-native/icons/car';
import Gem from 'lucide-react-native/icons/gem';
import House from 'lucide-react-native/icons/house';
import LampDesk from 'lucide-react-native/icons/lamp-desk';
import Laptop from 'lucide-react-native/icons/laptop';
import Package from 'lucide-react-native/icons/package';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Shirt from 'lucide-react-native/icons/shirt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import type { ReactElement } from 'react';
import { useAppTheme } from '../../theme';
import type { TileSize } from './tileShapes';
import { TintedTile } from './TintedTile';

const ICON_BY_CATEGORY: Record<Category, LucideIcon> = {
  electronics: Laptop,
  home: House,
  vehicle: Car,
  clothing: Shirt,
  office: LampDesk,
  sports: Bike,
  toys: ToyBrick,
  books: BookOpen,
  pets: PawPrint,
  beauty: Sparkles,
  jewelry: Gem,
  other: Package,
};

type CategoryTileProps = { category: Category; size?: TileSize };

export function CategoryTile({ category, size }: CategoryTileProps): ReactElement {
  const { categoryColors } = useAppTheme();
  return (
    <TintedTile icon={ICON_BY_CATEGORY[category]} hexColor={categoryColors[category]} size={size} />
  );
}
