import { normalizeText } from '@inventory/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { SearchField } from '../controls/SearchField';
import { EmptyState } from '../feedback/EmptyState';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { joinLabels } from '../text/joinLabels';

// More rows than fit the tallest phone, so that the sheet has its final height when it opens.
const INITIAL_ROW_COUNT = 18;

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  /** A small tile. */
  leading?: ReactNode;
};

type OptionListProps<Value> = {
  options: readonly Option<Value>[];
  selectedValues: readonly (Value | undefined)[];
  accessory: 'radio' | 'checkbox';
  searchPlaceholder?: string;
  onPress: (value: Value) => void;
};

export function OptionList<Value>({
  options,
  selectedValues,
  accessory,
  searchPlaceholder,
  onPress,
}: OptionListProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeText(query.trim());
  const matchingOptions = options.filter(({ label, description }) =>
    normalizeText(joinLabels(label, description)).includes(normalizedQuery),
  );

  return (
    <>
      {searchPlaceholder !== undefined && (
        <SearchField placeholder={searchPlaceholder} value={query} onChange={setQuery} />
      )}
      {matchingOptions.length === 0 && normalizedQuery !== '' && (
        <EmptyState
          icon={SearchX}
          title={`Nothing matches “${query.trim()}”`}
          message="Check the spelling, or try fewer letters."
        />
      )}
      <ListGroup>
        <FlatList
          data={matchingOptions}
          // Two columns of an imported file can have the same label.
          keyExtractor={(option) => String(options.indexOf(option))}
          initialNumToRender={INITIAL_ROW_COUNT}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item: option }) => (
            <ListRow
              title={option.label}
              subtitle={option.description}
              leading={option.leading}
              accessory={accessory}
              isChecked={selectedValues.includes(option.value)}
              onPress={() => onPress(option.value)}
            />
          )}
        />
      </ListGroup>
    </>
  );
}
