import { SCENE_DRAWINGS } from './sceneDrawings';

export type SceneId = keyof typeof SCENE_DRAWINGS;

/** Returns a 900x1200 illustration for an uploads album. */
export function createSceneSvg(sceneId: SceneId): string {
  const { gradient, shapes } = SCENE_DRAWINGS[sceneId];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 400" width="900" height="1200">
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${gradient[0]}"/><stop offset="1" stop-color="${gradient[1]}"/>
    </linearGradient>
    <rect width="300" height="400" fill="url(#background)"/>
    <g fill="none" stroke="#000" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">${shapes}</g>
  </svg>`;
}
