import { StoreBilling } from '../../../modules/store-billing';
import { TIP_PRODUCTS, WIDGETS_PRODUCT, type Billing } from '../billing';

export const billing: Billing = {
  prices: () => StoreBilling.prices([WIDGETS_PRODUCT, ...TIP_PRODUCTS]),
  purchase: productId => StoreBilling.purchase(productId).catch(() => 'unreachable'),
  restore: () => StoreBilling.restore(),
  isUnlocked: () => StoreBilling.isUnlocked(),

  onUnlockChange(listener) {
    // Android can mount the app again without restarting JavaScript. If the earlier mount's store
    // heard of a change, it would save its old trips over the new ones.
    StoreBilling.removeAllListeners('onUnlockChange');

    const subscription = StoreBilling.addListener('onUnlockChange', change =>
      listener(change.unlocked),
    );
    return () => subscription.remove();
  },
};
