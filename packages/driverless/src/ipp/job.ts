import { sleep } from '@wireless-printing/core/async';
import { AppError, hasCode } from '@wireless-printing/core/errors';
import type { SendOptions } from '@wireless-printing/core/ports/printer-client';
import type { Spool } from '@wireless-printing/core/printing/spool';
import type { Connection, Request } from './connection.ts';
import {
  groupOf,
  GROUPS,
  JOB_STATES,
  MIME_TYPES,
  numbers,
  OPERATIONS,
  STATUS,
  strings,
  type AttributeList,
  type Attributes,
  type Message,
} from './message.ts';
import { jobAttributes } from './ticket.ts';

const BUSY: number[] = [STATUS.busy, STATUS.unavailable, STATUS.notAccepting];
const UNREADABLE: number[] = [STATUS.formatNotSupported, STATUS.formatError];
const BUSY_TRIES = 40;
const LOST_POLLS = 3;
/** A name may have 255 bytes, and a character up to four. */
const MAX_NAME_CHARACTERS = 60;

const backOff = (attempt: number, most: number) => Math.min(most, 100 * 2 ** attempt);
const jobIdOf = (reply: Message) => numbers(groupOf(reply, GROUPS.job), 'job-id')[0];

function accepted(reply: Message): Message {
  if (reply.code < STATUS.badRequest) return reply;
  if (UNREADABLE.includes(reply.code)) throw new AppError('printers.formatRefused');
  const [reason = `0x${reply.code.toString(16)}`] = strings(
    groupOf(reply, GROUPS.operation),
    'status-message',
  );
  throw new AppError(BUSY.includes(reply.code) ? 'printers.busy' : 'printers.refused', { reason });
}

/** A busy printer has said that it made no job, so asking again cannot print twice. */
async function whenFree(
  connection: Connection,
  request: Request,
  signal: AbortSignal | undefined,
): Promise<Message> {
  for (let attempt = 0; ; attempt++) {
    const reply = await connection.request(request);
    if (!BUSY.includes(reply.code) || attempt === BUSY_TRIES) return accepted(reply);
    await sleep(backOff(attempt, 10_000), signal);
  }
}

/** A job that can no longer be seen has not failed: printers forget finished ones. */
async function follow(connection: Connection, jobId: number, signal: AbortSignal | undefined) {
  const attributes: AttributeList = { 'requested-attributes': ['keyword', 'job-state'] };
  for (let attempt = 0, lost = 0; lost < LOST_POLLS; attempt++) {
    const reply = await connection
      .request({ operation: OPERATIONS.getJobAttributes, jobId, attributes, signal })
      .catch(() => null);
    const state = reply && numbers(groupOf(reply, GROUPS.job), 'job-state')[0];
    if (state === JOB_STATES.completed) return 'completed';
    if (state === JOB_STATES.cancelled) throw new AppError('common.cancelled');
    if (state === JOB_STATES.aborted) throw new AppError('printers.aborted');
    lost = state ? 0 : lost + 1;
    await sleep(backOff(attempt, 2000), signal);
  }
  return 'sent';
}

export async function runJob(
  connection: Connection,
  printer: Attributes,
  spool: Spool,
  options: SendOptions,
): Promise<'completed' | 'sent'> {
  const { signal, onSides } = options;
  const job = jobAttributes(spool.ticket, printer);
  const name: AttributeList = {
    'job-name': ['name', [...options.jobName].slice(0, MAX_NAME_CHARACTERS).join('')],
  };
  const format: AttributeList = { 'document-format': ['mimeType', MIME_TYPES[spool.ticket.format]] };
  const operations = numbers(printer, 'operations-supported');
  const document = { spool, onSides };
  let jobId: number | undefined;

  try {
    // Drawn first, so that a file that cannot be drawn makes no job.
    await spool.part(0);
    if (operations.includes(OPERATIONS.createJob) && operations.includes(OPERATIONS.sendDocument)) {
      // Cancelling waits for this reply, because the job's id is needed to withdraw it.
      jobId = jobIdOf(
        await whenFree(connection, { operation: OPERATIONS.createJob, attributes: name, job }, signal),
      );
    }
    const request: Request =
      jobId === undefined
        ? { operation: OPERATIONS.printJob, attributes: { ...name, ...format }, job }
        : {
            operation: OPERATIONS.sendDocument,
            jobId,
            attributes: { ...format, 'last-document': ['boolean', true] },
          };
    const reply = await whenFree(connection, { ...request, document, signal }, signal).catch(
      (error: unknown) => {
        throw hasCode(error, 'network.closed', 'printers.badReply')
          ? new AppError('printers.dropped')
          : error;
      },
    );
    jobId ??= jobIdOf(reply);
    await options.onSent?.();
    return jobId === undefined ? 'sent' : await follow(connection, jobId, signal);
  } catch (error) {
    if (jobId !== undefined)
      await connection.request({ operation: OPERATIONS.cancelJob, jobId }).catch(() => undefined);
    throw error;
  }
}
