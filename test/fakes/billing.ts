import { type ProductId, type PurchaseOutcome, WIDGETS_PRODUCT } from '../../src/services/billing';

/** A store that does as the test has scripted. */
export function fakeBilling() {
  const listeners = new Set<(unlocked: boolean) => void>();

  async function reply<Value>(value: Value) {
    billing.contacts += 1;
    if (!billing.isReachable) {
      throw new Error('The store is unreachable');
    }
    return value;
  }

  const billing = {
    nextOutcome: 'purchased' as PurchaseOutcome,
    isReachable: true,
    ownsWidgets: false,
    contacts: 0,
    prices: () => reply({ widgets: '£2.99', tip_small: '£1', tip_medium: '£3', tip_large: '£7' }),
    restore: () => reply(billing.ownsWidgets),
    isUnlocked: () => reply(billing.ownsWidgets),
    async purchase(productId: ProductId) {
      const outcome = await reply(billing.nextOutcome).catch(() => 'unreachable');
      billing.ownsWidgets ||= outcome === 'purchased' && productId === WIDGETS_PRODUCT;
      return outcome;
    },
    onUnlockChange(listener: (unlocked: boolean) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** An approval or a refund that arrives later. */
    changeOwnership(ownsWidgets: boolean) {
      billing.ownsWidgets = ownsWidgets;
      listeners.forEach(listener => listener(ownsWidgets));
    },
  };
  return billing;
}
