import { AppError } from '@wireless-printing/core/errors';

const IPP_PORT = 631;
const USUAL_PATHS = ['/ipp/print', '/ipp/printer', '/ipp', '/'];
const ADDRESS = /^(?:(ipps?|https?):\/\/)?(\[[\da-f:.]+\]|[\w.-]+)(?::(\d{1,5}))?(\/[!-~]*)?$/i;

export interface Endpoint {
  tls: boolean;
  /** An IPv6 address keeps its brackets. */
  host: string;
  port: number;
  path: string;
}

export const toUri = ({ tls, host, port, path }: Endpoint): string =>
  `${tls ? 'ipps' : 'ipp'}://${host}:${port}${path}`;

/** Where a printer may be, likeliest first, for an IP address, a name or a URL as people type them. */
export function endpointsOf(typed: string): [Endpoint, ...Endpoint[]] {
  const [, scheme = '', host, typedPort, path] = ADDRESS.exec(typed.replace(/\s+/g, '')) ?? [];
  const port = Number(typedPort ?? IPP_PORT);
  if (!host || port < 1 || port > 65535) throw new AppError('printers.badAddress');
  const tls = /s$/i.test(scheme);
  // A web address is usually the printer's own page, so its path may not be the one for jobs.
  const exact = path && path !== '/' && /^ipp/i.test(scheme);
  const [first, ...others] = new Set(
    exact ? [path] : [path && path !== '/' ? path : USUAL_PATHS[0]!, ...USUAL_PATHS],
  );
  return [{ tls, host, port, path: first! }, ...others.map((other) => ({ tls, host, port, path: other }))];
}
