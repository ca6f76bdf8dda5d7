import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createPeer } from '@wireless-printing/core/rpc';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { startHost } from '../src/host/host.ts';
import { isLocalAddress } from '../src/host/local-network.ts';

const dataFolder = mkdtempSync(join(tmpdir(), 'host-'));
const host = await startHost({ dataFolder });
afterAll(() => host.close().then(() => rmSync(dataFolder, { recursive: true })));
const statusOf = async (url: string, headers = {}) =>
  (await once(get(url, { headers }), 'response'))[0].resume().statusCode;

test('the host answers only its own page, inside its folder', async () => {
  const file = `${host.url}files/tmp/note`;
  await fetch(file, { method: 'POST', body: 'mine' });
  expect(await statusOf(file)).toBe(200);
  expect(await statusOf(file.replace(/\/\w{32}\//, '/'))).toBe(403);
  expect(await statusOf(file, { origin: 'http://elsewhere.example' })).toBe(403);
  expect(await statusOf(file, { host: 'elsewhere.example' })).toBe(403);
  expect(await statusOf(`${host.url}files/..%2Foutside`)).toBe(403);
  await expect(
    once(new WebSocket(`${host.url}calls`, { origin: 'http://elsewhere.example' }), 'open'),
  ).rejects.toThrow('403');
});

test('its calls stay inside the folder too', async () => {
  const link = new WebSocket(`${host.url}calls`);
  await once(link, 'open');
  const peer = createPeer<any, object>((message) => link.send(JSON.stringify(message)), {});
  link.on('message', (text) => peer.receive(JSON.parse(String(text))));
  await expect(peer.call('readText', ['../outside'])).rejects.toThrow('library.outsideFolder');
  await expect(peer.call('query', ["ATTACH ':memory:' AS other"])).rejects.toThrow('library.outsideFolder');
});

test('only addresses on the local network count as local', () => {
  expect(['127.0.0.1', '192.168.1.20', '203.0.113.9', '2001:db8::1'].map(isLocalAddress)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
