import '../disableMetadataLookup';
import { createServer } from '@daylit/functions/server';
import { onCall } from 'firebase-functions/https';
import { dispatchRpc, type RpcRequest } from '../services/rpc';
import { createDevTools } from './createDevTools';
import { getRuntimeContext, runtimeStack } from './runtimeContext';

export = {
  ...createServer(getRuntimeContext),
  devTools: onCall<RpcRequest>({ timeoutSeconds: 540 }, ({ data }) =>
    dispatchRpc(createDevTools(getRuntimeContext(), runtimeStack), data),
  ),
};
