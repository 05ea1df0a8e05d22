import type { ServerContext } from '@daylit/functions/core/context';
import type { SceneId } from '../portraits/createSceneSvg';
import type { Appearance } from '../portraits/portraitOptions';
import { createMember, type MemberOptions } from './createMember';
import { writeMemberHistory, type MemberHistory } from './memberHistory';
import { saveUpload } from './memberOperations';
import { renderPortrait, renderScene } from './seedImages';

export interface IllustratedMemberOptions extends MemberOptions {
  id: string;
  timeZone: string;
  appearance: Appearance;
  paletteIndex?: number;
  albumScenes: SceneId[];
  history: MemberHistory;
}

/** Older than every seeded photo and earned badge. */
const ACCOUNT_AGE_IN_DAYS = 120;

export async function createIllustratedMember(
  context: ServerContext,
  options: IllustratedMemberOptions,
): Promise<void> {
  const { id, timeZone, appearance, paletteIndex, albumScenes, history } = options;
  await createMember(context, {
    ...options,
    accountAgeInDays: ACCOUNT_AGE_IN_DAYS,
    createPhotoImage: (variant) => renderPortrait({ seed: id, appearance, paletteIndex, variant }),
  });
  for (const sceneId of albumScenes) await saveUpload(context, id, await renderScene(sceneId));
  await writeMemberHistory(context, id, timeZone, history);
}
