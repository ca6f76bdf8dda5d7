import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativePurchase = { productId: string; transactionId: string; proof: string };

export interface Spec extends TurboModule {
  products(
    productIds: string[],
  ): Promise<{ productId: string; title: string; price: string; period: string }[]>;
  /** The outcome is `purchased`, `cancelled`, `pending` or `refused`. */
  purchase(productId: string): Promise<{ outcome: string; purchase?: NativePurchase }>;
  owned(): Promise<NativePurchase[]>;
  sync(): Promise<void>;
  finish(transactionId: string): Promise<void>;
  readonly onPurchase: CodegenTypes.EventEmitter<NativePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WPStore');
