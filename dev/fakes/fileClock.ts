import type { Clock } from '@daylit/functions/ports';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

interface MovableClock extends Clock {
  advanceTime(durationMs: number): void;
}

/** System time plus an offset stored in `offsetFile`, so that all function processes agree. */
export function createFileClock(offsetFile: string): MovableClock {
  const readOffset = () => (existsSync(offsetFile) ? Number(readFileSync(offsetFile, 'utf8')) : 0);
  return {
    getTime: () => Date.now() + readOffset(),
    advanceTime(durationMs) {
      // The rename is atomic, so a concurrent reader never sees a partial file.
      const temporaryFile = `${offsetFile}.${process.pid}`;
      mkdirSync(path.dirname(offsetFile), { recursive: true });
      writeFileSync(temporaryFile, String(readOffset() + durationMs));
      renameSync(temporaryFile, offsetFile);
    },
  };
}
