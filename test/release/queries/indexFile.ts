import { readFileSync, writeFileSync } from 'node:fs';
import ts from 'typescript';
import { runTool } from '../runTool';
import { findQueries, type SourceQuery } from './findQueries';
import { listCompositeIndexes, listIndexProblems, type IndexConfig } from './requiredIndexes';

const INDEX_FILE = 'firestore.indexes.json';

function findProjectQueries(): SourceQuery[] {
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    {
      extends: './tsconfig.base.json',
      include: ['src', 'functions/src', 'functions/scripts', 'console/src'],
      exclude: ['**/*.test.*'],
    },
    ts.sys,
    process.cwd(),
  );
  return findQueries(ts.createProgram(fileNames, options));
}

function readIndexConfig(): IndexConfig {
  return JSON.parse(readFileSync(INDEX_FILE, 'utf8')) as IndexConfig;
}

export function checkIndexFile(queries = findProjectQueries()): void {
  const problems = listIndexProblems(readIndexConfig(), queries);
  if (problems.length > 0) {
    throw new Error(
      [...problems, '`npm run indexes` regenerates the composite indexes.'].join('\n'),
    );
  }
}

/** Regenerates `indexes` and keeps `fieldOverrides`. */
export function updateIndexFile(): void {
  const queries = findProjectQueries();
  writeFileSync(
    INDEX_FILE,
    JSON.stringify({ ...readIndexConfig(), indexes: listCompositeIndexes(queries) }),
  );
  runTool('prettier', ['--write', INDEX_FILE]);
  checkIndexFile(queries);
}
