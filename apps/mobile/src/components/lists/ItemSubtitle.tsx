import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../formatting/joinDetails';
import { Text } from '../text/Text';

const TEXT_PROPS = { variant: 'caption', color: 'textSecondary' } as const;
// No-break spaces, because a space at the start of a text can be collapsed.
const SEPARATOR = '\u00A0·\u00A0';

type ItemSubtitleProps = { text?: string; suffix?: string; isWrapped: boolean };

/** On a single line, `text` is truncated so that `suffix` stays visible. */
export function ItemSubtitle({ text, suffix, isWrapped }: ItemSubtitleProps): ReactElement {
  if (isWrapped || !text || !suffix) {
    return (
      <Text {...TEXT_PROPS} numberOfLines={isWrapped ? undefined : 1}>
        {joinDetails(text, suffix)}
      </Text>
    );
  }
  return (
    <View style={styles.line}>
      <Text {...TEXT_PROPS} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      <Text {...TEXT_PROPS} numberOfLines={1} style={styles.suffix}>
        {SEPARATOR + suffix}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  text: { flexShrink: 1 },
  suffix: { flexShrink: 0, maxWidth: '100%' },
});
