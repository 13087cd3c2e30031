/** A loopback HTTP proxy between the app and the test server, which injects network faults. */
import { EventEmitter, once } from 'node:events';
import { createServer, request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Dropping closes the connection, and holding leaves it open. With a status code, the proxy itself responds. */
export type Fault = 'dropRequest' | 'holdRequest' | 'dropResponse' | 'holdResponse' | { statusCode: number };

export async function startFaultProxy(serverUrl: string) {
  const events = new EventEmitter();
  const forwardedRequests: { path?: string; statusCode?: number }[] = [];
  let currentFault: Fault | null = null;

  function forwardRequest(request: IncomingMessage, response: ServerResponse, fault: Fault | null) {
    const options = { method: request.method, headers: request.headers, agent: false };
    const upstreamRequest = sendRequest(serverUrl + request.url, options, (upstreamResponse) => {
      forwardedRequests.push({ path: request.url, statusCode: upstreamResponse.statusCode });
      if (fault === 'dropResponse') {
        response.destroy();
      } else if (fault === 'holdResponse') {
        events.emit('held');
      } else {
        upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode!, upstreamResponse.headers));
      }
    });
    response.on('close', () => upstreamRequest.destroy());
    request.pipe(upstreamRequest).on('error', () => response.destroy());
  }

  const listener = createServer((request, response) => {
    if (currentFault === 'dropRequest') {
      response.destroy();
    } else if (currentFault === 'holdRequest') {
      events.emit('held');
    } else if (currentFault && typeof currentFault === 'object') {
      response.writeHead(currentFault.statusCode).end();
    } else {
      forwardRequest(request, response, currentFault);
    }
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    forwardedRequests,
    /** Apply `fault` to every later request. Null restores the connection. */
    setFault(fault: Fault | null) {
      currentFault = fault;
    },
    waitUntilHeld: () => once(events, 'held'),
    stopProxy() {
      listener.close().closeAllConnections();
    },
  };
}
