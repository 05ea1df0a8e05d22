import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createPortraitSvg } from './createPortraitSvg';
import { SKIN_COLORS } from './portraitOptions';

function createVariants(variantCount) {
  return Array.from({ length: variantCount }, (_, variant) =>
    createPortraitSvg({ seed: 'ana', variant }),
  );
}

describe('createPortraitSvg', () => {
  it('has a 3:4 aspect ratio', async () => {
    const metadata = await sharp(Buffer.from(createPortraitSvg({ seed: 'ana' }))).metadata();
    expect(metadata).toMatchObject({ width: 900, height: 1200 });
  });

  it('is deterministic', () => {
    expect(createPortraitSvg({ seed: 'ana' })).toBe(createPortraitSvg({ seed: 'ana' }));
  });

  it('differs for every variant, also after the faces and palettes repeat', () => {
    expect(new Set(createVariants(60)).size).toBe(60);
  });

  it('keeps the skin color across variants', () => {
    const skinColors = createVariants(8).flatMap((svg) =>
      Object.values(SKIN_COLORS).filter((color) => svg.includes(color)),
    );
    expect(new Set(skinColors).size).toBe(1);
  });
});
