import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

export type Responder = (response: ServerResponse) => void;

interface ReceivedRequest {
  method: string | undefined;
  url: string | undefined;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface RangeServer {
  baseUrl: string;
  requests: ReceivedRequest[];
  /** Answers requests with `responders` in order, and repeats the last one. */
  setResponders(...responders: Responder[]): void;
  /** Resolves when the server has received `requestCount` requests. */
  waitForRequests(requestCount: number): Promise<void>;
  close(): Promise<void>;
}

/** Starts an HTTP server on a free loopback port. It needs Node, unlike the fakes of the ports. */
export async function startRangeServer(): Promise<RangeServer> {
  const requests: ReceivedRequest[] = [];
  let responders: Responder[] = [];

  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = await text(request);
    const respond = responders[requests.length] ?? responders.at(-1);
    requests.push({ method, url, headers, body });
    respond?.(response);
    server.emit('requestRecorded');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('The server has no TCP address');

  return {
    baseUrl: `http://127.0.0.1:${address.port}`,
    requests,
    setResponders(...nextResponders) {
      responders = nextResponders;
    },
    async waitForRequests(requestCount) {
      while (requests.length < requestCount) await once(server, 'requestRecorded');
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
