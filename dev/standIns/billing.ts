import { type Billing, WIDGETS_PRODUCT } from '../../src/services/billing';
import { browserDialogs } from './dialogs';

const OWNED_KEY = 'preview.ownsWidgets';

const isOwned = async (): Promise<boolean> => localStorage.getItem(OWNED_KEY) !== null;

/** A pretend store with made-up prices. It asks how each purchase should go. */
export const browserBilling: Billing = {
  prices: async () => ({
    widgets: '£2.99',
    tip_small: '£0.99',
    tip_medium: '£2.99',
    tip_large: '£6.99',
  }),
  async purchase(productId) {
    const outcome = await browserDialogs.ask({
      title: 'Preview store',
      choices: [
        { answer: 'refused', label: 'Refuse' },
        { answer: 'purchased', label: 'Pay' },
      ],
    });
    if (outcome === 'purchased' && productId === WIDGETS_PRODUCT) {
      localStorage.setItem(OWNED_KEY, 'yes');
    }
    return outcome ?? 'cancelled';
  },
  restore: isOwned,
  isUnlocked: isOwned,
  onUnlockChange: () => () => {},
};
