import { afterAll } from 'vitest';
import { closeTestServers } from './createTestServer';

afterAll(closeTestServers);
