import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { LIBRARY_NOTICES } from './libraryNotices';

function readManifest(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

it('lists every app dependency under the license that its manifest declares', () => {
  const expectedLicenses = ['.', 'domain']
    .flatMap((directory) => Object.keys(readManifest(directory).dependencies))
    .filter((name) => !name.startsWith('@daylit/'))
    .map((name) => [name, readManifest(`node_modules/${name}`).license]);
  const listedLicenses = Object.entries(LIBRARY_NOTICES).flatMap(([license, notices]) =>
    notices.flatMap((notice) => notice.packageNames.map((name) => [name, license])),
  );

  expect(Object.fromEntries(listedLicenses)).toEqual(Object.fromEntries(expectedLicenses));
});
