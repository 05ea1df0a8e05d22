import { assertFormatVersion } from '../src/core/formatVersion';
import { rebuildIndex } from '../src/discovery/rebuildIndex';
import { createScriptContext } from './createScriptContext';
import { runScript } from './runScript';

runScript(async () => {
  const [projectId] = process.argv.slice(2);
  if (!projectId) throw new Error('Usage: npm run rebuild-index -- <project id>');
  const context = createScriptContext(projectId);
  await assertFormatVersion(context);
  const { memberCount } = await rebuildIndex(context);
  return `Rebuilt the Discover index of ${projectId} for ${memberCount} members`;
});
