import { memoize } from 'es-toolkit';
import sharp from 'sharp';
import { createPortraitSvg, type PortraitOptions } from '../portraits/createPortraitSvg';
import { createSceneSvg, type SceneId } from '../portraits/createSceneSvg';

/** Renders a 900x1200 SVG at 600x800; the default density is 72. */
const SVG_DENSITY = 48;

function renderJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg), { density: SVG_DENSITY })
    .jpeg({ quality: 92, optimizeCoding: false })
    .toBuffer();
}

/** A persona has a beard or glasses only where its `appearance` says so. */
export function renderPortrait(options: PortraitOptions): Promise<Buffer> {
  const appearance = { hasBeard: false, hasGlasses: false, ...options.appearance };
  return renderJpeg(createPortraitSvg({ ...options, appearance }));
}

export const renderScene = memoize((sceneId: SceneId) => renderJpeg(createSceneSvg(sceneId)));
