export const WIDGETS_PRODUCT = 'widgets';
export const TIP_PRODUCTS = ['tip_small', 'tip_medium', 'tip_large'] as const;

export type TipProduct = (typeof TIP_PRODUCTS)[number];
export type ProductId = typeof WIDGETS_PRODUCT | TipProduct;

/** Each product's price as the store writes it. A product that is not on sale is left out. */
export type Prices = Partial<Record<ProductId, string>>;

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused' | 'unreachable';

/** The app store's billing. `prices`, `restore` and `isUnlocked` reject when it is unreachable. */
export interface Billing {
  prices(): Promise<Prices>;
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  /** Asks the store afresh, which may prompt a sign-in, whether the widgets are owned. */
  restore(): Promise<boolean>;
  isUnlocked(): Promise<boolean>;
  /** Reports a later approval or refund. Listening alone never contacts Google Play. */
  onUnlockChange(listener: (unlocked: boolean) => void): () => void;
}
