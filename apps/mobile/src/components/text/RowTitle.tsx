import type { ReactElement } from 'react';
import type { ColorToken } from '../../theme';
import { Text } from './Text';

type RowTitleProps = { title: string; titleColor?: ColorToken; subtitle?: string };

export function RowTitle({ title, titleColor, subtitle }: RowTitleProps): ReactElement {
  return (
    <>
      <Text variant="bodyStrong" color={titleColor} numberOfLines={3}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </>
  );
}
