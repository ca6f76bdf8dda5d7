import {
  addEventListener,
  startSearch,
  stopSearch,
  type Service,
} from '@inthepocket/react-native-service-discovery';
import { createEmitter, createTurns, type Unsubscribe } from '@wireless-printing/core/async';
import type { Discovery, DiscoveryEvent, ServiceType } from '@wireless-printing/core/ports/discovery';
import { AppState } from 'react-native';
import Device from '../../modules/specs/NativeDevice';
import { onForeground } from './foreground';

const TYPES: ServiceType[] = ['ipp', 'ipps', 'uscan', 'uscans'];

// The library keeps one search for each type, so every listener shares it and late ones are told what is known.
const events = createEmitter<DiscoveryEvent>();
const known = new Map<string, DiscoveryEvent>();
const inTurn = createTurns();
let listeners = 0;
let stopBrowsing: Unsubscribe | undefined;

// The systems differ in the dots around `_ipp._tcp`.
const typeOf = (service: Service) => TYPES.find((type) => service.type.includes(`_${type}._tcp`));

function found(service: Service): void {
  const type = typeOf(service);
  const { name, hostName, port, addresses, txt } = service;
  const host = hostName?.replace(/\.$/, '') || addresses[0];
  if (!type || !host) return;
  const event: DiscoveryEvent = {
    kind: 'found',
    service: { type, name, host, port, addresses, txt: txt ?? {} },
  };
  known.set(`${type}/${name}`, event);
  events.emit(event);
}

function lost(service: Service): void {
  const type = typeOf(service);
  if (type && known.delete(`${type}/${service.name}`))
    events.emit({ kind: 'lost', type, name: service.name });
}

const forEachType = (call: (type: string) => Promise<void>) =>
  inTurn(() => Promise.allSettled(TYPES.map((type) => call(type))));

async function search(): Promise<void> {
  await forEachType(startSearch);
  // iOS also says "denied" while its question is on screen, when the app is inactive.
  if ((await Device.localNetworkDenied()) && AppState.currentState === 'active')
    events.emit({ kind: 'denied' });
}

function startBrowsing(): Unsubscribe {
  const subscriptions = [addEventListener('serviceFound', found), addEventListener('serviceLost', lost)];
  // A search does not survive suspension or a change of permission.
  const stopWatching = onForeground(() => {
    void forEachType(stopSearch);
    void search();
  });
  void search();
  return () => {
    stopWatching();
    subscriptions.forEach((subscription) => subscription.remove());
    known.clear();
    void forEachType(stopSearch);
  };
}

export const discovery: Discovery = {
  browse(listener) {
    const unsubscribe = events.subscribe(listener);
    known.forEach((event) => listener(event));
    if (listeners++ === 0) stopBrowsing = startBrowsing();
    let active = true;
    return () => {
      if (!active) return;
      active = false;
      unsubscribe();
      if (--listeners === 0) stopBrowsing?.();
    };
  },
};
