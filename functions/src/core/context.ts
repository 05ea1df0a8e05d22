import type { User } from '@daylit/domain/model/user';
import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { ServerPorts, ServerSettings } from '../ports';
import { createCollections } from './collections';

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
  return {
    firestore,
    auth: getAuth(app),
    collections: createCollections(firestore),
    ports,
    settings,
  };
}
