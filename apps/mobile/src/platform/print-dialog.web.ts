import type { PrintDialog } from '@wireless-printing/core/ports/print-dialog';
import { fileUrl } from './host.web';

let frame: HTMLIFrameElement | undefined;

/** A browser takes no presets, and does not tell printing from cancelling. */
const browserDialog: PrintDialog = {
  async print({ path }) {
    const src = URL.createObjectURL(await (await fetch(fileUrl(path))).blob());
    // The last frame is kept until now, because nothing says when its dialog has closed.
    if (frame) URL.revokeObjectURL(frame.src);
    frame?.remove();
    const next = (frame = Object.assign(document.createElement('iframe'), { src, ariaHidden: 'true' }));
    next.style.cssText = 'position:fixed;width:1px;height:1px;opacity:0';
    await new Promise((loaded) => document.body.append(Object.assign(next, { onload: loaded })));
    next.contentWindow?.print();
    return { outcome: 'printed', printerKey: null, ending: null };
  },
};

/** Tests cannot reach into the browser's dialog, so they put a stand-in on the window. */
export const printDialog: PrintDialog =
  (Reflect.get(window, 'printDialogStandIn') as PrintDialog | undefined) ?? browserDialog;
