import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/store';
import type { Prices, ProductId, PurchaseOutcome } from '../../services/billing';
import { purchase, type RestoreOutcome, restorePurchase } from '../../store/thunks/purchases';
import type { AppThunk } from '../../store/types';

export type ShopOutcome = PurchaseOutcome | RestoreOutcome;

export interface Shop {
  prices: Prices | 'loading' | 'unreachable';
  outcome?: ShopOutcome;
  isBusy: boolean;
  priceOf(productId: ProductId): string | undefined;
  loadPrices(): void;
  buy(productId: ProductId): void;
  restore(): void;
}

/** The store's prices, and how the last purchase or restore went. Mounting it contacts the store. */
export function useShop(): Shop {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const [prices, setPrices] = useState<Shop['prices']>('loading');
  const [outcome, setOutcome] = useState<ShopOutcome>();
  const [isBusy, setBusy] = useState(false);

  const loadPrices = useCallback(() => {
    setPrices('loading');
    billing.prices().then(setPrices, () => setPrices('unreachable'));
  }, [billing]);
  useEffect(loadPrices, [loadPrices]);

  async function attempt(request: AppThunk<Promise<ShopOutcome>>): Promise<void> {
    setBusy(true);
    setOutcome(undefined);
    setOutcome(await dispatch(request));
    setBusy(false);
  }

  return {
    prices,
    outcome,
    isBusy,
    loadPrices,
    priceOf: productId => (typeof prices === 'object' ? prices[productId] : undefined),
    buy: productId => attempt(purchase(productId)),
    restore: () => attempt(restorePurchase()),
  };
}
