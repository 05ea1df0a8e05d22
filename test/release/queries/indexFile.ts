import { readFileSync, writeFileSync } from 'node:fs';
import ts from 'typescript';
import { runTool } from '../runTool';
import { findQueries } from './findQueries';
import { listCompositeIndexes, listIndexProblems, type IndexConfig } from './requiredIndexes';
import { listTtlPolicies } from './ttlPolicies';

const INDEX_FILE = 'firestore.indexes.json';

function createProjectProgram(): ts.Program {
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    {
      extends: './tsconfig.base.json',
      include: ['src', 'functions/src', 'functions/scripts', 'console/src'],
      exclude: ['**/*.test.*'],
    },
    ts.sys,
    process.cwd(),
  );
  return ts.createProgram(fileNames, options);
}

function readIndexConfig(): IndexConfig {
  return JSON.parse(readFileSync(INDEX_FILE, 'utf8')) as IndexConfig;
}

function listMissingTtlPolicies({ fieldOverrides }: IndexConfig, program: ts.Program) {
  return listTtlPolicies(program).filter(
    (policy) =>
      !fieldOverrides.some(
        ({ collectionGroup, ttl }) => ttl && collectionGroup === policy.collectionGroup,
      ),
  );
}

export function checkIndexFile(program = createProjectProgram()): void {
  const config = readIndexConfig();
  const problems = [
    ...listIndexProblems(config, findQueries(program)),
    ...listMissingTtlPolicies(config, program).map(
      (policy) => `missing TTL policy ${JSON.stringify(policy)}`,
    ),
  ];
  if (problems.length > 0)
    throw new Error([...problems, `\`npm run indexes\` updates ${INDEX_FILE}.`].join('\n'));
}

/** Regenerates `indexes`, and adds the missing TTL policies to `fieldOverrides`. */
export function updateIndexFile(): void {
  const program = createProjectProgram();
  const config = readIndexConfig();
  const indexes = listCompositeIndexes(findQueries(program));
  const fieldOverrides = [...config.fieldOverrides, ...listMissingTtlPolicies(config, program)];
  writeFileSync(INDEX_FILE, JSON.stringify({ indexes, fieldOverrides }));
  runTool('prettier', ['--write', INDEX_FILE]);
  checkIndexFile(program);
}
