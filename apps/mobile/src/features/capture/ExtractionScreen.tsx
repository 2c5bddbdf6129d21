import type { CaptureMode } from '@inventory/core';
import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { IconTile, NavigationHeader, Text, TextLink } from '../../components';
import { createThemedStyles, useAppTheme } from '../../theme';
import { PhotoBackdrop } from '../camera/PhotoBackdrop';
import type { PreparedFile } from '../camera/prepareFile';

const DESCRIPTION_BY_MODE: Record<CaptureMode, string> = {
  item: 'Finding the name, brand and price',
  receipt: 'Finding the shop, date and items',
};

type ExtractionScreenProps = {
  mode: CaptureMode;
  /** Undefined while the photo is being encoded. */
  file: PreparedFile | undefined;
  onSkip: () => void;
};

export function ExtractionScreen({ mode, file, onSkip }: ExtractionScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <PhotoBackdrop>
      <NavigationHeader leading="close" isOnHero />
      <View aria-hidden style={styles.preview}>
        {file?.contentType === 'image/jpeg' && (
          <Image source={file.uri} contentFit="contain" cachePolicy="none" style={styles.photo} />
        )}
        {file?.contentType === 'application/pdf' && (
          <IconTile icon={FileText} tone="onHero" size="huge" />
        )}
      </View>
      <View aria-live="polite" style={styles.status}>
        <ActivityIndicator aria-hidden size="large" color={colors.heroAccent} />
        <Text variant="title" color="onHero" role="heading">
          Reading…
        </Text>
        <Text color="onHeroSecondary" align="center" style={styles.description}>
          {DESCRIPTION_BY_MODE[mode]}
        </Text>
        <TextLink label="Enter it myself" color="heroAccent" onPress={onSkip} />
      </View>
    </PhotoBackdrop>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  preview: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  photo: { width: '100%', height: '100%', opacity: 0.5 },
  status: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  description: { marginBottom: spacing.md },
}));
