import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getInheritedStack } from '../launcher/stack';
import { createDevContext } from './createDevContext';

export const runtimeStack = getInheritedStack();

/** The server context of a process that the Functions emulator started. */
export const getRuntimeContext = once(() => createDevContext(initializeApp(), runtimeStack));
