import { z } from 'zod';

const requiredVariable = z.string('Must be set').trim().min(1, 'Must be set');

const environmentSchema = z.object({
  VITE_FIREBASE_API_KEY: requiredVariable,
  VITE_FIREBASE_PROJECT_ID: requiredVariable,
  VITE_FIREBASE_APP_ID: requiredVariable,
  VITE_FUNCTIONS_REGION: requiredVariable,
});

export function parseConsoleSettings(environment: unknown) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`console/.env is invalid:\n${z.prettifyError(error)}`);
  return {
    firebase: {
      apiKey: data.VITE_FIREBASE_API_KEY,
      projectId: data.VITE_FIREBASE_PROJECT_ID,
      appId: data.VITE_FIREBASE_APP_ID,
    },
    functionsRegion: data.VITE_FUNCTIONS_REGION,
  };
}
