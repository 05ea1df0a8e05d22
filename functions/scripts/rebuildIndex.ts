import { assertFormatVersion } from '@daylit/functions/core/formatVersion';
import { rebuildIndex } from '@daylit/functions/discovery/rebuildIndex';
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
