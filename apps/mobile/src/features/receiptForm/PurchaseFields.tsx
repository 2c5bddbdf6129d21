import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CurrencyField, DateField, FieldRow, PressableOpacity } from '../../components';
import { ControlledField } from '../../forms';
import { useRootNavigation } from '../../navigation';
import { useToday } from '../../session';
import { createThemedStyles } from '../../theme';
import type { NewFile } from '../../uploads';
import { MerchantField } from '../assetForm/MerchantField';
import { FileThumbnail } from '../attachments/FileThumbnail';
import type { ReceiptForm } from './useReceiptForm';

/** On a narrower screen, the date and the currency do not fit beside the receipt. */
const MIN_WIDE_LAYOUT_WIDTH = 388;

type PurchaseFieldsProps = { form: ReceiptForm; file: NewFile };

export function PurchaseFields({ form, file }: PurchaseFieldsProps): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_LAYOUT_WIDTH * Math.max(fontScale, 1);

  const dateField = (
    <ControlledField
      form={form}
      name="orderDate"
      render={(field) => <DateField {...field} label="Date" maxDate={today} />}
    />
  );
  const currencyField = (
    <ControlledField
      form={form}
      name="currency"
      render={(field) => <CurrencyField {...field} label="Currency" />}
    />
  );

  return (
    <>
      <View style={styles.row}>
        <PressableOpacity
          aria-label="View the receipt"
          disabled={file.contentType !== 'image/jpeg'}
          onPress={() => navigation.navigate('NewFileViewer', { file })}
        >
          <FileThumbnail
            file={file}
            iconSize={32}
            style={[styles.thumbnail, isWide && styles.tallThumbnail]}
          />
        </PressableOpacity>
        <View style={styles.fields}>
          <ControlledField
            form={form}
            name="merchant"
            render={(field) => <MerchantField {...field} />}
          />
          {isWide && (
            <View style={styles.dateRow}>
              <View style={styles.fields}>{dateField}</View>
              <View style={styles.currency}>{currencyField}</View>
            </View>
          )}
        </View>
      </View>
      {!isWide && (
        <FieldRow isSecondNarrow>
          {dateField}
          {currencyField}
        </FieldRow>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  thumbnail: {
    width: 74,
    height: 74,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  tallThumbnail: { width: 106, height: 160 },
  fields: { flex: 1, gap: spacing.md },
  dateRow: { flexDirection: 'row', gap: spacing.sm },
  currency: { width: 96 },
}));
