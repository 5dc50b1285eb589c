import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface ReceivedReport {
  report: Record<string, unknown>;
  audio: { name: string; bytes: Buffer } | null;
  /** The request's whole body, for tests of what it must not hold. */
  raw: string;
}

export interface LoopbackEndpoint {
  url: string;
  /** What it answers. Only a 2xx keeps the report, and a 302 leads to a page that answers 200. */
  status: number;
  received: ReceivedReport[];
  close(): void;
}

/** A real report server on loopback, for tests. */
export async function startLoopbackEndpoint(): Promise<LoopbackEndpoint> {
  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    const status = request.method === 'POST' ? endpoint.status : 200;
    if (request.method === 'POST' && status < 300) {
      endpoint.received.push(await readReport(body, request.headers['content-type'] ?? ''));
    }
    response.writeHead(status, { 'access-control-allow-origin': '*', location: '/sign-in' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const endpoint: LoopbackEndpoint = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/reports`,
    status: 204,
    received: [],
    close: () => server.close().closeAllConnections(),
  };
  return endpoint;
}

async function readReport(body: Buffer, contentType: string): Promise<ReceivedReport> {
  const response = new Response(new Uint8Array(body), { headers: { 'content-type': contentType } });
  // React Native's types describe a FormData that cannot be read.
  const form = (await response.formData()) as unknown as Map<string, string | File>;
  const audio = (form.get('audio') ?? null) as File | null;
  return {
    report: JSON.parse(form.get('report') as string),
    audio: audio && { name: audio.name, bytes: Buffer.from(await audio.arrayBuffer()) },
    raw: body.toString(),
  };
}
