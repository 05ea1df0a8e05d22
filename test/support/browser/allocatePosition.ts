import { randomUUID } from 'node:crypto';
import { appendFileSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { testStack } from '../testStack';

// Grid points are over 650 km apart, which exceeds the largest Discover radius.
const GRID = {
  firstLat: -60,
  latStep: 6,
  rowCount: 21,
  firstLng: -174,
  lngStep: 12,
  columnCount: 30,
};

/** Appends are atomic, so a line's index is unique across worker processes. */
function allocateIndex() {
  const allocationFile = path.join(testStack.dataDirectory, 'allocated-positions');
  const allocationId = randomUUID();
  mkdirSync(testStack.dataDirectory, { recursive: true });
  appendFileSync(allocationFile, `${allocationId}\n`);
  return readFileSync(allocationFile, 'utf8').split('\n').indexOf(allocationId);
}

/** A position out of Discover range of every other test in this run. */
export function allocatePosition() {
  const index = allocateIndex();
  const row = Math.floor(index / GRID.columnCount);
  if (row >= GRID.rowCount) throw new Error(`Position index ${index} is outside the grid`);
  return {
    lat: GRID.firstLat + row * GRID.latStep,
    lng: GRID.firstLng + (index % GRID.columnCount) * GRID.lngStep,
  };
}
