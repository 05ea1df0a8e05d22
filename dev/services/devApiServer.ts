import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { MEDIA_URL_PREFIX, type DiskMediaStore } from '../fakes/diskMediaStore';
import { dispatchRpc, type RpcRequest } from './rpc';

const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

async function serveMedia(mediaStore: DiskMediaStore, url: URL, response: ServerResponse) {
  const file = await mediaStore.readSignedUrl(url);
  if (file === 'forbidden') return response.writeHead(403).end();
  if (file === 'notFound') return response.writeHead(404).end();
  const headers = { 'Content-Type': file.contentType, 'Cache-Control': 'private, max-age=300' };
  return response.writeHead(200, headers).end(file.bytes);
}

function sendJson(response: ServerResponse, statusCode: number, body: unknown) {
  return response
    .writeHead(statusCode, { 'Content-Type': 'application/json' })
    .end(JSON.stringify(body));
}

/** Serves signed media links and the RPC methods in `handlers`. */
export function createDevApiListener(
  mediaStore: DiskMediaStore,
  handlers: object,
): RequestListener {
  async function routeRequest(request: IncomingMessage, response: ServerResponse) {
    const { origin } = request.headers;
    // Otherwise any site open in the developer's browser could read the inbox.
    if (origin && !LOCAL_ORIGIN_PATTERN.test(origin)) return response.writeHead(403).end();
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'Content-Type');
    response.setHeader('Access-Control-Max-Age', '7200');
    if (request.method === 'OPTIONS') return response.writeHead(204).end();

    const url = new URL(request.url ?? '/', 'http://localhost');
    if (url.pathname.startsWith(MEDIA_URL_PREFIX)) return serveMedia(mediaStore, url, response);
    if (request.method !== 'POST') return response.writeHead(404).end();
    const { data } = (await json(request)) as { data: RpcRequest };
    return sendJson(response, 200, { result: await dispatchRpc(handlers, data) });
  }

  return (request, response) => {
    routeRequest(request, response).catch((error: unknown) =>
      sendJson(response, 500, { error: { message: String(error) } }),
    );
  };
}
