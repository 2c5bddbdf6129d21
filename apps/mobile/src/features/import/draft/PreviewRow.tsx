import type { ImportRow } from '@inventory/core';
import type { ComponentProps, ReactElement } from 'react';
import { CategoryTile, ItemRow, Text } from '../../../components';
import { joinDetails, useFormatters } from '../../../formatting';
import { describePosition, describeProblem } from './describeRow';

const NON_PHYSICAL_LABELS = { food: 'Food', digital: 'Digital' };

type PreviewRowProps = { row: ImportRow } & Pick<
  ComponentProps<typeof ItemRow>,
  'isFirst' | 'isLast' | 'isChecked' | 'onPress'
>;

export function PreviewRow({ row, ...rowProps }: PreviewRowProps): ReactElement {
  const { formatDate, formatPrice, formatNumber } = useFormatters();
  const { name, item, problem, nonPhysicalKind } = row;
  const position = describePosition(row);

  if (problem) {
    return (
      <ItemRow
        {...rowProps}
        leading={null}
        name={joinDetails(position, name || null)}
        footer={
          <Text variant="caption" color="textSecondary">
            {describeProblem(problem)}
          </Text>
        }
      />
    );
  }
  if (!item) {
    return <ItemRow {...rowProps} leading={null} name={name} subtitle={position} />;
  }
  const dateText = item.purchaseDate ? formatDate(item.purchaseDate) : 'No date';
  return (
    <ItemRow
      {...rowProps}
      leading={rowProps.isChecked === undefined && <CategoryTile category={item.category} />}
      name={name}
      subtitle={joinDetails(
        dateText,
        nonPhysicalKind ? NON_PHYSICAL_LABELS[nonPhysicalKind] : position,
      )}
      amount={item.unitPrice ? formatPrice(item.unitPrice) : 'No price'}
      amountCaption={item.quantity === 1 ? undefined : `× ${formatNumber(item.quantity)}`}
    />
  );
}
