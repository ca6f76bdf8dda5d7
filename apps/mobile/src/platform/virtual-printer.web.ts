import { host } from './host.web';

export const findVirtualPrinter = () => host.call('virtualPrinter', null);
