import { CONDITION_LABELS, CONDITIONS, type Condition } from '@inventory/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField, DateField, SelectField, type Option } from '../../components';
import { joinDetails } from '../../formatting';
import { ControlledField } from '../../forms';
import { CollapsibleSection } from './CollapsibleSection';
import { IdentifierFields } from './IdentifierFields';
import { RoomField } from './RoomField';
import type { FormSectionProps } from './useAssetForm';

const SUMMARY_FIELD_NAMES = ['room', 'brand', 'modelNumber', 'serialNumber'] as const;
const FIELD_NAMES = [
  ...SUMMARY_FIELD_NAMES,
  'transactionId',
  'condition',
  'warrantyEndDate',
  'replacementCost',
] as const;

const CONDITION_OPTIONS: Option<Condition | null>[] = [
  ...CONDITIONS.map((condition) => ({ value: condition, label: CONDITION_LABELS[condition] })),
  { value: null, label: 'Not set' },
];

type InsuranceSectionProps = FormSectionProps & {
  isInitiallyExpanded: boolean;
  hasRoomField: boolean;
};

export function InsuranceSection({
  form,
  isInitiallyExpanded,
  hasRoomField,
}: InsuranceSectionProps): ReactElement {
  const currency = useWatch({ control: form.control, name: 'currency' });
  const summaryValues = useWatch({ control: form.control, name: SUMMARY_FIELD_NAMES });
  return (
    <CollapsibleSection
      form={form}
      fieldNames={FIELD_NAMES}
      isInitiallyExpanded={isInitiallyExpanded}
      icon={ShieldCheck}
      title="For insurance"
      description="Room, brand, model, serial, warranty"
      summary={joinDetails(...summaryValues)}
    >
      {hasRoomField && <RoomField form={form} autoFocus onNext={() => form.setFocus('brand')} />}
      <IdentifierFields form={form} />
      <ControlledField
        form={form}
        name="condition"
        render={(field) => <SelectField {...field} label="Condition" options={CONDITION_OPTIONS} />}
      />
      <ControlledField
        form={form}
        name="warrantyEndDate"
        render={(field) => <DateField {...field} label="Warranty ends" isClearable />}
      />
      <ControlledField
        form={form}
        name="replacementCost"
        render={(field) => (
          <AmountField
            {...field}
            label="Replacement cost"
            hint="What a new one would cost today."
            currency={currency}
          />
        )}
      />
    </CollapsibleSection>
  );
}
