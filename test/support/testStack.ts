import { getStack } from '../../dev/launcher/stack';

export const testStack = getStack('test');
