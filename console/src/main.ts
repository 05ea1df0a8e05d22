import { browserSessionPersistence } from 'firebase/auth';
import { createFirebaseClient } from '../../src/services/firebaseClient';
import { renderConsole } from './renderConsole';
import { parseConsoleSettings } from './settings';

const { firebase, functionsRegion } = parseConsoleSettings(import.meta.env);

// The session ends with the tab, so that a shared computer does not stay signed in.
renderConsole(createFirebaseClient(firebase, functionsRegion, browserSessionPersistence));
