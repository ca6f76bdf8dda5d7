import NetInfo from '@react-native-community/netinfo';
import type { Network } from '@wireless-printing/core/ports/network';
import Device from '../../modules/specs/NativeDevice';
import { onForeground } from './foreground';

// Left alone, NetInfo asks a public server whether the internet is up.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  // NetInfo describes only the default route, which is cellular on a printer's own Wi-Fi.
  async current() {
    const { wifi, vpn, address = null, prefixLength = null, gateway = null } = await Device.networkState();
    return { wifi, vpn, address, prefixLength, gateway };
  },
  onChange(listener) {
    const stops = [NetInfo.addEventListener(() => listener()), onForeground(listener)];
    return () => stops.forEach((stop) => stop());
  },
};
