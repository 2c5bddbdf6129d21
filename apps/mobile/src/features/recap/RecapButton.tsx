import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { IconButton } from '../../components';
import { useRootNavigation } from '../../navigation';

export function RecapButton(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <IconButton
      icon={CalendarDays}
      variant="onHero"
      accessibilityLabel="Weekly recap"
      onPress={() => navigation.navigate('Recap')}
    />
  );
}
