import type { Store, StorePurchase } from '@wireless-printing/core/ports/store';
import { Platform } from 'react-native';
import Native, { type NativePurchase } from '../../modules/specs/NativeStore';

const withStore = (purchase: NativePurchase): StorePurchase => ({
  ...purchase,
  store: Platform.OS === 'ios' ? 'apple' : 'google',
});

export const store: Store = {
  products: (productIds) => Native.products(productIds),
  async purchase(productId) {
    const { outcome, purchase } = await Native.purchase(productId);
    if (purchase) return { outcome: 'purchased', purchase: withStore(purchase) };
    return { outcome: outcome === 'cancelled' || outcome === 'pending' ? outcome : 'refused' };
  },
  owned: async () => (await Native.owned()).map(withStore),
  sync: () => Native.sync(),
  finish: (transactionId) => Native.finish(transactionId),
  onPurchase(listener) {
    const subscription = Native.onPurchase((purchase) => listener(withStore(purchase)));
    return () => subscription.remove();
  },
};
