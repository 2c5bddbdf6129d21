import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField } from '../../components';
import { ControlledField } from '../../forms';
import { CollapsibleSection } from './CollapsibleSection';
import type { FormSectionProps } from './useAssetForm';

const FIELD_NAMES = ['manualValue'] as const;

export function ValueSection({ form }: FormSectionProps): ReactElement {
  const [text, currency] = useWatch({ control: form.control, name: ['manualValue', 'currency'] });
  return (
    <CollapsibleSection
      form={form}
      fieldNames={FIELD_NAMES}
      icon={TrendingDown}
      title="Value"
      description={text.trim() === '' ? 'Estimated automatically' : 'Set by you'}
    >
      <ControlledField
        form={form}
        name="manualValue"
        render={(field) => (
          <AmountField
            {...field}
            label="Your value each"
            placeholder="Automatic"
            hint="Leave it empty to use the estimate, which follows its age and market price."
            currency={currency}
            autoFocus
          />
        )}
      />
    </CollapsibleSection>
  );
}
