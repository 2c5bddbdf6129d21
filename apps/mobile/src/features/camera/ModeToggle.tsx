import type { CaptureMode } from '@inventory/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl, type Option } from '../../components';

const MODE_OPTIONS: Option<CaptureMode>[] = [
  { value: 'item', label: 'Item' },
  { value: 'receipt', label: 'Receipt' },
];

type ModeToggleProps = {
  mode: CaptureMode;
  onChange: (mode: CaptureMode) => void;
  isOnHero?: boolean;
};

export function ModeToggle({ mode, ...controlProps }: ModeToggleProps): ReactElement {
  return (
    <View style={styles.toggle}>
      <SegmentedControl options={MODE_OPTIONS} value={mode} {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'center', width: 200 } });
