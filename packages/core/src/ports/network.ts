import type { Unsubscribe } from '../async.ts';

export interface NetworkState {
  /** On Wi-Fi or a cable, with or without internet. */
  wifi: boolean;
  vpn: boolean;
  /** This device's IPv4 address on that network. */
  address: string | null;
  prefixLength: number | null;
  gateway: string | null;
}

export interface Network {
  current(): Promise<NetworkState>;
  onChange(listener: () => void): Unsubscribe;
}
