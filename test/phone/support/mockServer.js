const { jest } = require('@jest/globals');

jest.mock('firebase/firestore', () => require('./fakeFirestore'));
jest.mock('firebase/functions', () => ({ getFunctions: () => ({}), httpsCallable: jest.fn() }));
