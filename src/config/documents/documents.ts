import type { DocumentContent } from './documentContent';
import { LICENSES } from './licenses';
import { PRIVACY } from './privacy';
import { SAFETY_TIPS } from './safetyTips';
import { STANDARDS } from './standards';
import { TERMS } from './terms';

export type DocumentId = 'standards' | 'safetyTips' | 'terms' | 'privacy' | 'licenses';

export const DOCUMENTS: Record<DocumentId, DocumentContent> = {
  standards: STANDARDS,
  safetyTips: SAFETY_TIPS,
  terms: TERMS,
  privacy: PRIVACY,
  licenses: LICENSES,
};
