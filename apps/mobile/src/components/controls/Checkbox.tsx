import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PressableOpacity } from '../buttons/PressableOpacity';
import { CheckIndicator } from './CheckIndicator';

type CheckboxProps = { accessibilityLabel: string; isChecked: boolean; onPress: () => void };

export function Checkbox({ accessibilityLabel, isChecked, onPress }: CheckboxProps): ReactElement {
  return (
    <PressableOpacity
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.checkbox}
    >
      <CheckIndicator isChecked={isChecked} />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({ checkbox: { alignItems: 'center' } });
