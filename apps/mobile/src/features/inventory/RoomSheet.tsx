import { createNameKey, MAX_SHORT_TEXT_LENGTH } from '@inventory/core';
import CircleOff from 'lucide-react-native/icons/circle-off';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import {
  BottomSheet,
  ListGroup,
  ListRow,
  TextField,
  type SheetVisibilityProps,
} from '../../components';
import { useRoomSuggestions } from '../assetForm/useRoomSuggestions';

type RoomPickerProps = { onChange: (room: string | null) => void };

function RoomPicker({ onChange }: RoomPickerProps): ReactElement {
  const rooms = useRoomSuggestions();
  const [text, setText] = useState('');
  const typedRoom = text.trim();
  const typedKey = createNameKey(typedRoom);
  const matchingRooms = rooms.filter((room) => createNameKey(room).includes(typedKey));
  const existingRoom = matchingRooms.find((room) => createNameKey(room) === typedKey);

  function submitText(): void {
    if (typedRoom !== '') {
      onChange(existingRoom ?? typedRoom);
    }
  }

  return (
    <>
      <TextField
        label="Room name"
        placeholder="Find a room or add a new one"
        value={text}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        onChange={setText}
        onSubmitEditing={submitText}
      />
      <ListGroup>
        {matchingRooms.map((room) => (
          <ListRow
            key={room}
            icon={DoorOpen}
            title={room}
            accessory="none"
            onPress={() => onChange(room)}
          />
        ))}
        {typedRoom !== '' && existingRoom === undefined && (
          <ListRow
            icon={Plus}
            title={`Add “${typedRoom}”`}
            titleColor="primary"
            accessory="none"
            onPress={submitText}
          />
        )}
        {typedRoom === '' && (
          <ListRow
            icon={CircleOff}
            iconTone="neutral"
            title="No room"
            accessory="none"
            onPress={() => onChange(null)}
          />
        )}
      </ListGroup>
    </>
  );
}

type RoomSheetProps = SheetVisibilityProps & RoomPickerProps & { title: string };

/** Selecting a room closes the sheet. */
export function RoomSheet({ onChange, ...sheetProps }: RoomSheetProps): ReactElement {
  function selectRoom(room: string | null): void {
    sheetProps.onClose();
    onChange(room);
  }

  return (
    <BottomSheet {...sheetProps}>
      <RoomPicker onChange={selectRoom} />
    </BottomSheet>
  );
}
