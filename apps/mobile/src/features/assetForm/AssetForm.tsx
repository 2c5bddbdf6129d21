import type { MutationInput } from '@inventory/core';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import {
  Button,
  ListGroup,
  NavigationHeader,
  Screen,
  useDiscardConfirmation,
} from '../../components';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useSaveHandler } from '../../forms';
import { useCommitMutations } from '../../sync';
import type { AssetFormOutput, AssetFormValues } from './assetFormValues';
import { CategorySection } from './CategorySection';
import { InsuranceSection } from './InsuranceSection';
import { MerchantSection } from './MerchantSection';
import { NameSection } from './NameSection';
import { NotesSection } from './NotesSection';
import { PriceSection } from './PriceSection';
import { PurchaseDateSection } from './PurchaseDateSection';
import { useAssetForm } from './useAssetForm';
import { ValueSection } from './ValueSection';

export type AssetFormProps = {
  title: string;
  saveLabel: string;
  initialValues: AssetFormValues;
  /** The field that has the keyboard focus when the form opens. */
  focusedField?: 'name' | 'room';
  createMutations: (output: AssetFormOutput) => MutationInput[];
  /** Called after the mutations are committed. It must navigate away. */
  onSaved: () => void;
};

export function AssetForm({
  title,
  saveLabel,
  initialValues,
  focusedField,
  createMutations,
  onSaved,
}: AssetFormProps): ReactElement {
  const { haptics } = useDeviceServices();
  const commitMutations = useCommitMutations();
  const form = useAssetForm(initialValues);
  const { discardSheet, allowLeaving } = useDiscardConfirmation(form.formState.isDirty);

  const saveForm = useSaveHandler(form, async (output) => {
    await commitMutations(createMutations(output));
    haptics.playFeedback('success');
    allowLeaving();
    onSaved();
  });

  function handleSavePress(): void {
    // The keyboard would cover the error of a field that takes no focus, such as the date.
    Keyboard.dismiss();
    saveForm();
  }

  return (
    <Screen
      header={<NavigationHeader title={title} leading="close" />}
      footer={<Button label={saveLabel} onPress={handleSavePress} />}
    >
      <NameSection form={form} autoFocus={focusedField === 'name'} />
      <CategorySection form={form} initialValues={initialValues} />
      <PriceSection form={form} />
      <PurchaseDateSection form={form} />
      <MerchantSection form={form} />
      <ListGroup>
        <ValueSection form={form} />
        <InsuranceSection form={form} isInitiallyExpanded={focusedField === 'room'} />
        <NotesSection form={form} />
      </ListGroup>
      {discardSheet}
    </Screen>
  );
}
