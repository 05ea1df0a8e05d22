import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import type { Clock, MediaFile, MediaStore } from '@daylit/functions/ports';
import { createHmac } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Stack } from '../launcher/stack';
import { getLoopbackUrl } from '../stackPorts';

export const MEDIA_URL_PREFIX = '/media/';

const SIGNING_KEY = 'dev-media-signing-key';
const CONTENT_TYPE_SUFFIX = '.content-type';

export interface DiskMediaStore extends MediaStore {
  readSignedUrl(url: URL): Promise<MediaFile | 'forbidden' | 'notFound'>;
}

function signLink(pathname: string, expiresAt: number): string {
  return createHmac('sha256', SIGNING_KEY).update(`${expiresAt}:${pathname}`).digest('base64url');
}

export function createDiskMediaStore(stack: Stack, clock: Clock): DiskMediaStore {
  const directory = stack.mediaDirectory;
  const origin = getLoopbackUrl(stack.ports.devApi);
  // Encoding the slashes keeps every file directly inside `directory`.
  const getFilePath = (mediaPath: string) => path.join(directory, encodeURIComponent(mediaPath));

  return {
    async put(mediaPath, { bytes, contentType }) {
      await mkdir(directory, { recursive: true });
      await writeFile(getFilePath(mediaPath + CONTENT_TYPE_SUFFIX), contentType);
      await writeFile(getFilePath(mediaPath), bytes);
    },

    getUrl(mediaPath) {
      const pathname = MEDIA_URL_PREFIX + mediaPath.split('/').map(encodeURIComponent).join('/');
      const expiresAt = clock.getTime() + PHOTO_LIMITS.linkLifetimeMs;
      const signature = signLink(pathname, expiresAt);
      return Promise.resolve(`${origin}${pathname}?expiresAt=${expiresAt}&signature=${signature}`);
    },

    async remove(mediaPath) {
      await rm(getFilePath(mediaPath), { force: true });
      await rm(getFilePath(mediaPath + CONTENT_TYPE_SUFFIX), { force: true });
    },

    async readSignedUrl({ pathname, searchParams }) {
      const expiresAt = Number(searchParams.get('expiresAt'));
      const isSigned = searchParams.get('signature') === signLink(pathname, expiresAt);
      if (!isSigned || expiresAt <= clock.getTime()) return 'forbidden';
      const mediaPath = decodeURIComponent(pathname.slice(MEDIA_URL_PREFIX.length));
      try {
        return {
          bytes: await readFile(getFilePath(mediaPath)),
          contentType: await readFile(getFilePath(mediaPath + CONTENT_TYPE_SUFFIX), 'utf8'),
        };
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return 'notFound';
        throw error;
      }
    },
  };
}
