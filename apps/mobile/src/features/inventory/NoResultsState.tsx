import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '../../components';
import { useRootNavigation } from '../../navigation';
import { EMPTY_FILTER, hasSelectedOptions, type InventoryFilter } from './inventoryFilter';

type NoResultsStateProps = { filter: InventoryFilter; onChange: (filter: InventoryFilter) => void };

export function NoResultsState({ filter, onChange }: NoResultsStateProps): ReactElement {
  const navigation = useRootNavigation();
  const query = filter.query.trim();
  const title = query === '' ? 'Nothing matches these filters' : `Nothing matches “${query}”`;

  // A filter may be hiding the item, so offering to add it could create a duplicate.
  if (hasSelectedOptions(filter)) {
    return (
      <EmptyState
        icon={SearchX}
        title={title}
        message="Your filters may be hiding what you’re looking for."
      >
        <Button
          label="Clear filters"
          variant="tonal"
          onPress={() => onChange({ ...EMPTY_FILTER, query })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={title}
      message="Check the spelling, or add it if it’s missing."
    >
      <Button
        label={`Add “${query}”`}
        icon={Plus}
        variant="tonal"
        onPress={() => navigation.navigate('AssetForm', { initialValues: { name: query } })}
      />
      <Button label="Clear search" variant="text" onPress={() => onChange(EMPTY_FILTER)} />
    </EmptyState>
  );
}
