import { ALL_EMULATORS, startEmulators } from './emulators';
import { buildFunctions } from './functionsBundle';
import { runProgram, waitForSignal } from './lifecycle';
import { getStack } from './stack';

runProgram(async (group) => {
  const stack = getStack('test');
  await buildFunctions(stack);
  await group.addServices(startEmulators(stack, ALL_EMULATORS));
  console.log(`The test emulators are ready (process ${process.pid}). Press Ctrl-C to stop them.`);
  await waitForSignal();
});
