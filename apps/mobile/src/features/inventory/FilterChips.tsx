import { PURCHASE_SOURCE_LABELS, PURCHASE_SOURCES } from '@inventory/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { CATEGORY_OPTIONS, Chip, MultiOptionSheet, useSheet, type Option } from '../../components';
import { joinDetails } from '../../formatting';
import { EMPTY_FILTER, hasSelectedOptions, type InventoryFilter } from './inventoryFilter';

const SOURCE_OPTIONS = PURCHASE_SOURCES.map((value) => ({
  value,
  label: PURCHASE_SOURCE_LABELS[value],
}));
const NO_ROOM_OPTION: Option<string | null> = { value: null, label: 'No room' };

type FilterChipProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
};

function FilterChip<Value>(props: FilterChipProps<Value>): ReactElement {
  const { title, options, values } = props;
  const sheet = useSheet();
  const selectedLabels = options
    .filter(({ value }) => values.includes(value))
    .map(({ label }) => label);
  const [firstLabel = title] = selectedLabels;

  return (
    <>
      <Chip
        label={values.length > 1 ? joinDetails(title, String(values.length)) : firstLabel}
        accessibilityLabel={[title, ...selectedLabels].join(', ')}
        icon={ChevronDown}
        isSelected={values.length > 0}
        onPress={sheet.open}
      />
      <MultiOptionSheet {...sheet.props} {...props} />
    </>
  );
}

type FilterChipsProps = {
  filter: InventoryFilter;
  rooms: readonly string[];
  onChange: (changes: Partial<InventoryFilter>) => void;
};

export function FilterChips({ filter, rooms, onChange }: FilterChipsProps): ReactElement {
  const roomOptions = rooms.map((room) => ({ value: room, label: room }));
  return (
    <>
      <FilterChip
        title="Category"
        options={CATEGORY_OPTIONS}
        values={filter.categories}
        onChange={(categories) => onChange({ categories })}
      />
      <FilterChip
        title="Source"
        options={SOURCE_OPTIONS}
        values={filter.sources}
        onChange={(sources) => onChange({ sources })}
      />
      <FilterChip
        title="Room"
        options={[...roomOptions, NO_ROOM_OPTION]}
        values={filter.rooms}
        onChange={(selectedRooms) => onChange({ rooms: selectedRooms })}
      />
      {hasSelectedOptions(filter) && (
        <Chip
          label="Reset"
          accessibilityLabel="Reset filters"
          icon={X}
          onPress={() => onChange({ ...EMPTY_FILTER, query: filter.query })}
        />
      )}
    </>
  );
}
