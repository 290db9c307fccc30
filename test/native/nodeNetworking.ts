import { EventEmitter } from 'node:events';
import { request as httpRequest, type ClientRequest, type IncomingMessage } from 'node:http';

const events = new EventEmitter();
const requests = new Map<number, ClientRequest>();

function relay(id: number, response: IncomingMessage): void {
  const total = Number(response.headers['content-length'] ?? -1);
  let loaded = 0;

  events.emit('didReceiveNetworkResponse', [id, response.statusCode, response.headers]);
  response.setEncoding('utf8');
  response.on('data', (text: string) => {
    loaded += Buffer.byteLength(text);
    events.emit('didReceiveNetworkIncrementalData', [id, text, loaded, total]);
  });
  response.on('end', () => events.emit('didCompleteNetworkResponse', [id]));
}

/**
 * The native half of React Native's XMLHttpRequest, on Node's sockets. Like a phone, it adds a
 * stored cookie unless told not to.
 */
export const nodeNetworking = {
  addListener(name: string, listener: (values: unknown[]) => void): { remove(): void } {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },

  sendRequest(
    method: string,
    _trackingName: string,
    url: string,
    headers: Record<string, string>,
    body: string,
    _responseType: string,
    _incrementalUpdates: boolean,
    _timeout: number,
    onCreated: (id: number) => void,
    withCredentials: boolean,
  ): void {
    const id = requests.size + 1;
    const request = httpRequest(url, { method, headers, agent: false }, response =>
      relay(id, response),
    );
    if (withCredentials) {
      request.setHeader('Cookie', 'visitor=1');
    }
    request.on('error', error => events.emit('didCompleteNetworkResponse', [id, error.message]));
    requests.set(id, request);
    onCreated(id);
    request.end(body);
  },

  abortRequest(id: number): void {
    requests.get(id)?.destroy();
  },
};
