import 'expo';
import { createReleasePorts } from './src/phone/releasePorts';
import { registerApp } from './src/phone/registerApp';
import { parseSettings } from './src/phone/settings';

function readSettingsFile() {
  // Metro treats a require inside try as optional, so a clone without the file still bundles.
  try {
    return require('./settings.json');
  } catch (error) {
    throw new Error('settings.json is missing. Copy settings.example.json and set its values.', {
      cause: error,
    });
  }
}

registerApp(createReleasePorts(parseSettings(readSettingsFile())));
