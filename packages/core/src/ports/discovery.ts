import type { Unsubscribe } from '../async.ts';

export type ServiceType = 'ipp' | 'ipps' | 'uscan' | 'uscans';

/** One resolved DNS-SD instance, as the network gave it. */
export interface ServiceRecord {
  type: ServiceType;
  name: string;
  host: string;
  port: number;
  addresses: string[];
  txt: Record<string, string>;
}

export type DiscoveryEvent =
  | { kind: 'found'; service: ServiceRecord }
  | { kind: 'lost'; type: ServiceType; name: string }
  /** The user has refused local network access. */
  | { kind: 'denied' };

export interface Discovery {
  /** Browses every service type until unsubscribed. The first call makes iOS ask its permission. */
  browse(listener: (event: DiscoveryEvent) => void): Unsubscribe;
}
