import { PLATFORMS, writePhoneBundle } from './phoneBundle';

for (const platform of PLATFORMS) console.log(`Wrote ${writePhoneBundle(platform)}`);
