import { CURRENCIES } from '@inventory/core';
import { useMemo, type ReactElement } from 'react';
import type { SheetVisibilityProps } from './BottomSheet';
import type { Option } from './OptionList';
import { OptionSheet } from './OptionSheet';

const COMMON_CURRENCY_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY', 'CHF'];

const NAME_BY_CURRENCY_CODE = new Map(CURRENCIES.map(({ code, name }) => [code, name]));

/** Lists `selectedCode`, then the common currencies, then the others by code. */
function listCurrencyOptions(selectedCode: string): Option<string>[] {
  const codes = new Set([selectedCode, ...COMMON_CURRENCY_CODES, ...NAME_BY_CURRENCY_CODE.keys()]);
  return Array.from(codes, (code) => ({
    value: code,
    label: code,
    description: NAME_BY_CURRENCY_CODE.get(code),
  }));
}

type CurrencySheetProps = SheetVisibilityProps & {
  title: string;
  value: string;
  onChange: (currency: string) => void;
};

export function CurrencySheet(props: CurrencySheetProps): ReactElement {
  const options = useMemo(() => listCurrencyOptions(props.value), [props.value]);
  return <OptionSheet {...props} options={options} searchPlaceholder="Search currencies" />;
}
