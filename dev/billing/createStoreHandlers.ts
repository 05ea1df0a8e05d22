import type { Clock } from '@daylit/functions/ports';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Stack } from '../launcher/stack';
import { getFunctionUrl } from '../stackPorts';
import { createDevStore, type Order } from './createDevStore';
import type { StoreApi } from './storeApi';

/** RPC methods of the simulated app store, whose orders are saved beside the emulators' data. */
export function createStoreHandlers({ dataDirectory, ports }: Stack, clock: Clock): StoreApi {
  const ordersFile = path.join(dataDirectory, `store-orders-${ports.devApi}.json`);
  return createDevStore({
    clock,
    orders: existsSync(ordersFile) ? (JSON.parse(readFileSync(ordersFile, 'utf8')) as Order[]) : [],
    saveOrders(orders) {
      mkdirSync(dataDirectory, { recursive: true });
      writeFileSync(ordersFile, JSON.stringify(orders));
    },
    async sendWebhook(body) {
      const response = await fetch(getFunctionUrl(ports, 'storeWebhook'), { method: 'POST', body });
      if (!response.ok) throw new Error(`storeWebhook responded with status ${response.status}`);
    },
  });
}
