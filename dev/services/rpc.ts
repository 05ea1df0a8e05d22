export type RpcHandlers<Handlers> = Record<keyof Handlers, (...args: never[]) => unknown>;

export interface RpcRequest {
  method: string;
  args: unknown[];
}

export type RpcClient<Handlers extends RpcHandlers<Handlers>> = <
  Method extends keyof Handlers & string,
>(
  method: Method,
  ...args: Parameters<Handlers[Method]>
) => Promise<Awaited<ReturnType<Handlers[Method]>>>;

/** Uses the wire format of callable functions, so `url` can be a callable or the dev API. */
export function createRpcClient<Handlers extends RpcHandlers<Handlers>>(
  url: string,
): RpcClient<Handlers> {
  return async (method, ...args): Promise<never> => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: { method, args } }),
    });
    const body = (await response.json()) as { result: never; error?: { message: string } };
    if (body.error) throw new Error(`${method} failed: ${body.error.message}`);
    return body.result;
  };
}

export async function dispatchRpc(handlers: object, request: RpcRequest): Promise<unknown> {
  const handler: unknown = new Map(Object.entries(handlers)).get(request.method);
  if (typeof handler !== 'function') throw new Error(`Unknown RPC method "${request.method}"`);
  return (await Reflect.apply(handler, handlers, request.args)) as unknown;
}
