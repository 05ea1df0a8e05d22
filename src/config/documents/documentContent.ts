import { DAY_MS } from '@daylit/domain/time';

export interface DocumentContent {
  title: string;
  intro: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export function formatDays(durationMs: number): string {
  return `${durationMs / DAY_MS} days`;
}
