import sharp from 'sharp';
import { createPortraitSvg } from '../../../dev/portraits/createPortraitSvg';
import { createSceneSvg, type SceneId } from '../../../dev/portraits/createSceneSvg';
import { SCENE_DRAWINGS } from '../../../dev/portraits/sceneDrawings';
import type { MemberOptions } from '../../../dev/seed/createMember';

const SCENE_IDS = Object.keys(SCENE_DRAWINGS) as SceneId[];
const IMAGE_WIDTH = 600;

/** The server refuses repeated bytes, so each file carries a unique EXIF tag. */
function renderJpeg(svg: string) {
  return sharp(Buffer.from(svg))
    .resize(IMAGE_WIDTH)
    .withExif({ IFD0: { ImageDescription: crypto.randomUUID() } })
    .jpeg()
    .toBuffer();
}

/** Members with the same name and gender get the same face. */
export function getIllustrationOptions({ name = '', gender = 'woman' }: MemberOptions) {
  return {
    createPhotoImage: (variant: number) =>
      renderJpeg(createPortraitSvg({ seed: name, gender, variant })),
    createUploadImage: (index: number) =>
      renderJpeg(createSceneSvg(SCENE_IDS[index % SCENE_IDS.length])),
  };
}
