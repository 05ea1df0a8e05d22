import { runScript } from './runScript';
import { writeReleaseDirectory } from './writeReleaseDirectory';

const OUTPUT_DIRECTORY = 'functions/dist';

runScript(async () => {
  await writeReleaseDirectory(OUTPUT_DIRECTORY);
  return `Wrote ${OUTPUT_DIRECTORY}`;
});
