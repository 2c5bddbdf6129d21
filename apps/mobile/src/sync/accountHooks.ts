import type { Account, CurrencyConversion } from '@inventory/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUserSession } from '../session/sessionContexts';

export function useAccount(): Account {
  return useStore(useUserSession().replica.stateStore, ({ account }) => account);
}

/** The result retains its identity until the home currency or the exchange rates change. */
export function useCurrencyConversion(): CurrencyConversion {
  return useStore(
    useUserSession().replica.stateStore,
    useShallow(({ account, exchangeRates }) => ({
      homeCurrency: account.settings.homeCurrency,
      exchangeRates,
    })),
  );
}
