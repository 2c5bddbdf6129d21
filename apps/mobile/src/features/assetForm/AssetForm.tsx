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
import { ControlledField, useSaveHandler } from '../../forms';
import { isNewFile, useCommitWithFiles } from '../../uploads';
import { createPhotoMutations } from '../attachments/photoMutations';
import type { Capture } from '../capture/extractFile';
import { ExtractionFailureBanner } from '../capture/ExtractionFailureBanner';
import type { AssetFormOutput, AssetFormValues } from './assetFormValues';
import { CategorySection } from './CategorySection';
import { InsuranceSection } from './InsuranceSection';
import { MerchantField } from './MerchantField';
import { NameSection } from './NameSection';
import { NotesSection } from './NotesSection';
import { PriceSection } from './PriceSection';
import { PriceSuggestion } from './PriceSuggestion';
import { PurchaseDateSection } from './PurchaseDateSection';
import { RoomField } from './RoomField';
import { useAssetForm } from './useAssetForm';
import { ValueSection } from './ValueSection';

export type AssetFormProps = {
  assetId: string;
  title: string;
  saveLabel: string;
  initialValues: AssetFormValues;
  /** The field that has the keyboard focus when the form opens. */
  focusedField?: 'name' | 'unitPrice' | 'room';
  /** The photo from which `initialValues` were extracted. */
  capture?: Capture;
  createMutations: (output: AssetFormOutput) => MutationInput[];
  /** Called after the mutations are committed. It must navigate away. */
  onSaved: (output: AssetFormOutput) => void;
};

export function AssetForm({
  assetId,
  title,
  saveLabel,
  initialValues,
  focusedField,
  capture,
  createMutations,
  onSaved,
}: AssetFormProps): ReactElement {
  const { haptics } = useDeviceServices();
  const commitWithFiles = useCommitWithFiles();
  const form = useAssetForm(initialValues);
  const { discardSheet, allowNavigation } = useDiscardConfirmation(form.formState.isDirty);
  const suggestedPrice = capture?.response?.suggestedPrice;

  const saveForm = useSaveHandler(form, async (output) => {
    const { photos } = output;
    await commitWithFiles(photos.filter(isNewFile), (storedFiles) => [
      ...createMutations(output),
      ...createPhotoMutations(assetId, {
        initialPhotos: initialValues.photos,
        photos,
        storedFiles,
      }),
    ]);
    haptics.playFeedback('success');
    allowNavigation();
    onSaved(output);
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
      {capture && <ExtractionFailureBanner capture={capture} />}
      <NameSection form={form} autoFocus={focusedField === 'name'} />
      <CategorySection form={form} initialValues={initialValues} />
      <PriceSection form={form} autoFocus={focusedField === 'unitPrice'} />
      {suggestedPrice && <PriceSuggestion form={form} price={suggestedPrice} />}
      <PurchaseDateSection form={form} />
      {capture && <RoomField form={form} />}
      <ControlledField
        form={form}
        name="merchant"
        render={(field) => <MerchantField {...field} />}
      />
      <ListGroup>
        <ValueSection form={form} />
        <InsuranceSection
          form={form}
          hasRoomField={!capture}
          isInitiallyExpanded={focusedField === 'room'}
        />
        <NotesSection form={form} />
      </ListGroup>
      {discardSheet}
    </Screen>
  );
}
