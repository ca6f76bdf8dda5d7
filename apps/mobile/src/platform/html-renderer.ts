import type { HtmlRenderer, RenderRequest } from '@wireless-printing/core/ports/html-renderer';
import { Platform } from 'react-native';
import Printing from '../../modules/specs/NativePrinting';
import { absolutePath, writablePath } from './files';

type Output = Omit<RenderRequest, 'path'>;

const pageOf = ({ paper, margins }: Output) => [
  paper.width,
  paper.height,
  margins.top,
  margins.right,
  margins.bottom,
  margins.left,
];

const renderWith = (method: 'renderHtml' | 'renderDocument') => async (request: RenderRequest) =>
  Printing[method](absolutePath(request.path), await writablePath(request.outputPath), pageOf(request));

export const htmlRenderer: HtmlRenderer = {
  renderHtml: renderWith('renderHtml'),
  renderDocument: Platform.OS === 'ios' ? renderWith('renderDocument') : undefined,
};

/** Paginates a visible WebView as it stands. `viewTag` is `findNodeHandle` of a `<View collapsable={false}>` around it. */
export async function renderWebView(viewTag: number, output: Output): Promise<void> {
  await Printing.renderWebView(viewTag, await writablePath(output.outputPath), pageOf(output));
}
