import { uniq } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SERVER_DIRECTORY = 'functions/src';
const COLLECTION_PATTERN = /getCollection<[^(]*>\(\s*[\w.]+,\s*'(\w+)'/g;

/** Every collection that the server declares, so that a new one is covered without an edit. */
export function listCollectionNames() {
  const sources = readdirSync(SERVER_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(path.join(SERVER_DIRECTORY, fileName), 'utf8'));
  return uniq(
    sources.flatMap((source) => [...source.matchAll(COLLECTION_PATTERN)].map((match) => match[1])),
  );
}
