import { createViteConfig } from '../launcher/createViteConfig.mts';

export default createViteConfig('console');
