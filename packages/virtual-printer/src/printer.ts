import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { decodeMessage, encodeMessage } from '@wireless-printing/driverless/ipp/codec';
import {
  groupOf,
  GROUPS,
  JOB_STATES,
  MIME_TYPES,
  numbers,
  OPERATIONS,
  STATUS,
  strings,
  toAttributes,
  type Attributes,
  type Message,
} from '@wireless-printing/driverless/ipp/message';
import { findUnsupported } from './check-job.ts';
import { defaultProfile } from './profile.ts';
import { drawDocument, trayPage, type DrawPdf, type TrayJob } from './tray.ts';

/** Ways to misbehave, which may be switched at any time. */
export interface Faults {
  /** Cuts the connection once this much of a request has arrived. */
  dropAfterBytes?: number;
  /** Prints, then cuts the connection instead of answering. */
  loseReply?: boolean;
  busyReplies?: number;
  refusePdf?: boolean;
  oldVersionOnly?: boolean;
  /** Takes jobs and never finishes them. */
  stall?: boolean;
}

export interface VirtualPrinterOptions {
  port?: number;
  profile?: Attributes;
  drawPdf?: DrawPdf;
  onJob?(job: TrayJob, document: Buffer): Promise<void> | void;
}

export type VirtualPrinter = Awaited<ReturnType<typeof startVirtualPrinter>>;
type Job = TrayJob & { state: number };
type Answer = { code: number; message?: string; group?: Message['groups'][number] };

/** RFC 8011 demands these of every printer, and some recordings list no operations. */
const REQUIRED_OPERATIONS: number[] = [
  OPERATIONS.printJob,
  OPERATIONS.validateJob,
  OPERATIONS.cancelJob,
  OPERATIONS.getJobAttributes,
];
const FIRST_ATTRIBUTES = 'attributes-charset,attributes-natural-language,printer-uri';

/** An IPP printer on loopback that refuses whatever its profile does not advertise. */
export async function startVirtualPrinter({
  port = 0,
  profile = defaultProfile(),
  drawPdf,
  onJob,
}: VirtualPrinterOptions = {}) {
  const jobs: Job[] = [];
  const faults: Faults = {};
  const tray = () => jobs.filter((job) => job.state === JOB_STATES.completed);
  const about = ({ id, state }: Job): Answer => ({
    code: STATUS.ok,
    group: {
      tag: GROUPS.job,
      attributes: toAttributes({ 'job-id': ['integer', id], 'job-state': ['enum', state] }),
    },
  });

  async function print(job: Job, operation: Attributes, document: Buffer): Promise<Answer> {
    const [type = ''] = strings(operation, 'document-format');
    job.format = Object.entries(MIME_TYPES).find(([, known]) => known === type)?.[0] ?? '';
    job.state = JOB_STATES.aborted;
    if (!job.format || !strings(profile, 'document-format-supported').includes(type))
      return { code: STATUS.formatNotSupported };
    if (faults.refusePdf && job.format === 'pdf') return { code: STATUS.formatError };
    try {
      job.pictures = await drawDocument(document, job.format, job.attributes, profile, drawPdf);
    } catch (error) {
      return { code: STATUS.formatError, message: (error as Error).message };
    }
    job.state = faults.stall ? JOB_STATES.processing : JOB_STATES.completed;
    await onJob?.(job, document);
    return about(job);
  }

  async function answer(request: Message, document: Buffer): Promise<Answer> {
    const { code } = request;
    const operation = groupOf(request, GROUPS.operation);
    if (faults.oldVersionOnly && request.version >= 0x0200) return { code: STATUS.versionNotSupported };
    if ([...operation.keys()].slice(0, 3).join() !== FIRST_ATTRIBUTES) return { code: STATUS.badRequest };
    if (code === OPERATIONS.getPrinterAttributes)
      return { code: STATUS.ok, group: { tag: GROUPS.printer, attributes: profile } };
    const listed = numbers(profile, 'operations-supported');
    if (!REQUIRED_OPERATIONS.includes(code) && !listed.includes(code))
      return { code: STATUS.operationNotSupported };

    if (code === OPERATIONS.printJob || code === OPERATIONS.createJob || code === OPERATIONS.validateJob) {
      if (faults.busyReplies && faults.busyReplies--) return { code: STATUS.busy };
      const attributes = groupOf(request, GROUPS.job);
      const unsupported = findUnsupported(attributes, profile);
      if (unsupported) return { code: STATUS.attributesNotSupported, message: `Unsupported ${unsupported}` };
      if (code === OPERATIONS.validateJob) return { code: STATUS.ok };
      const [name = ''] = strings(operation, 'job-name');
      const job = {
        id: jobs.length + 1,
        name,
        attributes,
        format: '',
        pictures: [],
        state: JOB_STATES.pending,
      };
      jobs.push(job);
      return code === OPERATIONS.printJob ? print(job, operation, document) : about(job);
    }

    const job = jobs[(numbers(operation, 'job-id')[0] ?? 0) - 1];
    if (!job) return { code: STATUS.notFound };
    if (code === OPERATIONS.sendDocument)
      return job.state === JOB_STATES.pending ? print(job, operation, document) : { code: STATUS.badRequest };
    if (code === OPERATIONS.cancelJob && job.state < JOB_STATES.cancelled) job.state = JOB_STATES.cancelled;
    return about(job);
  }

  async function serve(incoming: IncomingMessage, response: ServerResponse) {
    // A page elsewhere must not read the tray by pointing its own name at loopback.
    if (!/^(localhost|127\.0\.0\.1):\d+$/.test(incoming.headers.host ?? ''))
      return response.writeHead(403).end();
    if (incoming.method === 'GET') {
      const [, id, side] = /^\/tray\/(\d+)\/(\d+)$/.exec(incoming.url ?? '') ?? [];
      const picture = jobs[Number(id) - 1]?.pictures[Number(side)];
      return response
        .writeHead(200, { 'Content-Type': picture ? 'image/jpeg' : 'text/html' })
        .end(picture ?? trayPage(tray()));
    }
    if (incoming.url !== '/ipp/print' || incoming.headers['content-type'] !== 'application/ipp')
      return response.writeHead(404).end();

    const body = await buffer(
      (async function* () {
        let received = 0;
        for await (const chunk of incoming) {
          if ((received += chunk.length) > (faults.dropAfterBytes ?? Infinity)) throw new Error('Dropped');
          yield chunk;
        }
      })(),
    );
    const request = decodeMessage(body);
    const { code, message, group } = await answer(request, body.subarray(request.length));
    if (faults.loseReply && body.length > request.length) throw new Error('Lost');
    const attributes = toAttributes({
      'attributes-charset': ['charset', 'utf-8'],
      'attributes-natural-language': ['language', 'en'],
      'status-message': message ? ['text', message] : null,
    });
    const groups = [{ tag: GROUPS.operation, attributes }, ...(group ? [group] : [])];
    return response
      .writeHead(200, { 'Content-Type': 'application/ipp' })
      .end(encodeMessage({ ...request, code, groups }));
  }

  const server = createServer({ requestTimeout: 0 }, (incoming, response) =>
    serve(incoming, response).catch(() => response.destroy()),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const address = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    uri: `ipp://${address}/ipp/print`,
    trayUrl: `http://${address}/`,
    faults,
    jobs,
    tray,
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
