import type { User } from '@daylit/domain/model/user';
import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { ServerPorts, ServerSettings } from '../ports';
import { createCollections } from './collections';

/** With HTTP/2's default of 64 kB, reading an index page takes several round trips. */
const FLOW_CONTROL_WINDOW_BYTES = 8 * 1024 * 1024;

export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  collections: ReturnType<typeof createCollections>;
  ports: ServerPorts;
  settings: ServerSettings;
}

/** Lazy, because settings and secrets are unavailable while a deployment discovers functions. */
export type ContextProvider = () => Promise<ServerContext>;

export interface RequestContext extends ServerContext {
  /** The clock's time when the request arrived. */
  now: number;
  operation: string;
  operationId: string;
  ipAddress: string;
}

export interface AccountContext extends RequestContext {
  userId: string;
}

export interface MemberContext extends AccountContext {
  user: User;
}

export function createServerContext(
  app: App,
  ports: ServerPorts,
  settings: ServerSettings,
): ServerContext {
  const firestore = getFirestore(app);
  firestore.settings({ 'grpc-node.flow_control_window': FLOW_CONTROL_WINDOW_BYTES });
  return {
    firestore,
    auth: getAuth(app),
    collections: createCollections(firestore),
    ports,
    settings,
  };
}
