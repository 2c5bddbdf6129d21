import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Banner,
  Button,
  NavigationHeader,
  Screen,
  showToast,
  useDiscardConfirmation,
} from '../../components';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useFormatters } from '../../formatting';
import { useSaveHandler } from '../../forms';
import type { RootScreenProps } from '../../navigation';
import { useCommitWithFiles } from '../../uploads';
import { ExtractionFailureBanner } from '../capture/ExtractionFailureBanner';
import { DuplicateWarning } from './DuplicateWarning';
import { PurchaseFields } from './PurchaseFields';
import { createReceiptMutation } from './receiptMutation';
import { RowsSection } from './RowsSection';
import { useReceiptForm } from './useReceiptForm';

export function ReceiptFormScreen({
  route,
  navigation,
}: RootScreenProps<'ReceiptForm'>): ReactElement {
  const { capture } = route.params;
  const result = capture.response?.result;
  const { createUuid, haptics } = useDeviceServices();
  const { formatCount } = useFormatters();
  const commitWithFiles = useCommitWithFiles();
  const form = useReceiptForm(result);
  const { errors, isDirty } = form.formState;
  const { discardSheet, allowNavigation } = useDiscardConfirmation(isDirty);
  const rows = useWatch({ control: form.control, name: 'rows' });
  const includedCount = rows.filter(({ isIncluded }) => isIncluded).length;
  const countText = formatCount(includedCount, 'item');

  const handleSave = useSaveHandler(form, async (output) => {
    await commitWithFiles([capture.file], (files) => [
      createReceiptMutation(output, { result, files }, createUuid),
    ]);
    haptics.playFeedback('success');
    showToast(`${countText} added`);
    allowNavigation();
    navigation.popTo('Tabs', { screen: 'Inventory' });
  });

  // On a long receipt, the fields and their errors are scrolled out of view.
  const fieldErrorMessage =
    (errors.merchant ?? errors.orderDate) && 'Check the shop and date above.';
  const errorMessage = errors.rows?.message ?? fieldErrorMessage;
  const footer = (
    <>
      {errorMessage && <Banner tone="negative" icon={CircleAlert} message={errorMessage} />}
      <Button label={includedCount > 0 ? `Save ${countText}` : 'Save'} onPress={handleSave} />
    </>
  );

  return (
    <Screen
      header={<NavigationHeader title="Check your receipt" leading="close" />}
      footer={footer}
    >
      <ExtractionFailureBanner capture={capture} />
      {result?.isReversal && (
        <Banner
          tone="warning"
          icon={CircleAlert}
          message="This looks like a refund, not a purchase."
        />
      )}
      {result && <DuplicateWarning form={form} result={result} />}
      <PurchaseFields form={form} file={capture.file} />
      <RowsSection form={form} result={result} />
      {discardSheet}
    </Screen>
  );
}
