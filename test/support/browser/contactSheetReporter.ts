import type { FullConfig, Reporter, Suite, TestCase } from '@playwright/test/reporter';
import { chunk, escape, groupBy } from 'es-toolkit';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

export const SCREENS_DIRECTORY = 'screens';
export const SCREENSHOT_ANNOTATION = 'screenshot';

const SHEETS_DIRECTORY = path.join(SCREENS_DIRECTORY, 'sheets');
const ROW_COUNT = 2;
const GAP = 16;
const LABEL_HEIGHT = 28;

function listScreenshots({ annotations, location }: TestCase) {
  const feature = path.basename(location.file).split('.')[0];
  return annotations
    .filter(({ type }) => type === SCREENSHOT_ANNOTATION)
    .map(({ description: file = '' }) => ({
      file,
      groupName: `${feature}-${path.basename(path.dirname(file))}`,
    }));
}

function drawLabel(text: string, width: number) {
  return Buffer.from(`<svg width="${width}" height="${LABEL_HEIGHT}">
    <text y="19" font-family="sans-serif" font-size="16" fill="white">${escape(text)}</text>
  </svg>`);
}

async function saveContactSheet(files: string[], maxColumnCount: number, outputFile: string) {
  const { width, height } = await sharp(files[0]).metadata();
  const columnCount = Math.min(files.length, maxColumnCount);
  const cell = { width: width + GAP, height: height + LABEL_HEIGHT + GAP };
  const layers = files.flatMap((file, index) => {
    const left = GAP + (index % columnCount) * cell.width;
    const top = GAP + Math.floor(index / columnCount) * cell.height;
    return [
      { input: drawLabel(path.basename(file, '.png'), width), left, top },
      { input: file, left, top: top + LABEL_HEIGHT },
    ];
  });
  const canvas = {
    width: GAP + columnCount * cell.width,
    height: GAP + Math.ceil(files.length / columnCount) * cell.height,
  };
  await sharp({ create: { ...canvas, channels: 3, background: '#3a3a3c' } })
    .composite(layers)
    .toFile(outputFile);
}

/** Combines the screenshots of a run into labelled contact sheets, by feature and size. */
export default class ContactSheetReporter implements Reporter {
  private tests: TestCase[] = [];

  onBegin(_config: FullConfig, suite: Suite) {
    this.tests = suite.allTests();
  }

  async onEnd() {
    const groups = groupBy(this.tests.flatMap(listScreenshots), ({ groupName }) => groupName);
    for (const [groupName, screenshots] of Object.entries(groups)) {
      const columnCount = groupName.endsWith('-desktop') ? 2 : 4;
      const files = screenshots.map(({ file }) => file);
      await mkdir(SHEETS_DIRECTORY, { recursive: true });
      for (const [index, sheetFiles] of chunk(files, columnCount * ROW_COUNT).entries()) {
        const outputFile = path.join(SHEETS_DIRECTORY, `${groupName}-${index + 1}.png`);
        await saveContactSheet(sheetFiles, columnCount, outputFile);
        console.log(`Saved ${outputFile}`);
      }
    }
  }
}
