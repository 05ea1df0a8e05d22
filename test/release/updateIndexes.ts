import { updateIndexFile } from './queries/indexFile';

updateIndexFile();
