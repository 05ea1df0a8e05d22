import type { DevTools } from '../../functions/createDevTools';
import { createRpcClient } from '../../services/rpc';
import { getFunctionUrl } from '../../stackPorts';
import { stackPorts } from '../browserStack';

export const callDevTools = createRpcClient<DevTools>(getFunctionUrl(stackPorts, 'devTools'));
