import type { HtmlRenderer } from '@wireless-printing/core/ports/html-renderer';
import { host } from './host.web';

export const htmlRenderer: HtmlRenderer = { renderHtml: (request) => host.call('renderHtml', request) };
