import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, EmptyState } from '../../components';
import { useRootNavigation } from '../../navigation';
import { EMPTY_FILTER, hasSelectedOptions, type InventoryFilter } from './inventoryFilter';

type QueryStateProps = { query: string; onClear: () => void };

/** Does not offer to add the item, because a filter may only be hiding it. */
function NoFilterResults({ query, onClear }: QueryStateProps): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title={query === '' ? 'Nothing matches these filters' : `Nothing matches “${query}”`}
      message="A filter may be hiding it."
    >
      <Button label="Clear filters" variant="tonal" onPress={onClear} />
    </EmptyState>
  );
}

function NoSearchResults({ query, onClear }: QueryStateProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <EmptyState
      icon={SearchX}
      title={`Nothing matches “${query}”`}
      message="Check the spelling, or add it if it’s missing."
    >
      <Button
        label={`Add “${query}”`}
        icon={Plus}
        variant="tonal"
        onPress={() => navigation.navigate('AssetForm', { initialValues: { name: query } })}
      />
      <Button label="Clear search" variant="text" onPress={onClear} />
    </EmptyState>
  );
}

type NoResultsStateProps = { filter: InventoryFilter; onChange: (filter: InventoryFilter) => void };

export function NoResultsState({ filter, onChange }: NoResultsStateProps): ReactElement {
  // Centered in the list, the buttons would be behind the keyboard.
  const isCentered = !useKeyboardState(({ isVisible }) => isVisible);
  const query = filter.query.trim();
  return (
    <View style={isCentered && styles.centered}>
      {hasSelectedOptions(filter) ? (
        <NoFilterResults query={query} onClear={() => onChange({ ...EMPTY_FILTER, query })} />
      ) : (
        <NoSearchResults query={query} onClear={() => onChange(EMPTY_FILTER)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1 } });
