import { deburr } from 'es-toolkit';
import { LISBON, SAO_PAULO, TOKYO, type SeedCity } from './cities';
import { LISBON_MEN_PERSONAS } from './personas/lisbonMen';
import { LISBON_NON_BINARY_PERSONAS } from './personas/lisbonNonBinary';
import { LISBON_WOMEN_PERSONAS } from './personas/lisbonWomen';
import type { Persona } from './personas/persona';
import { SAO_PAULO_PERSONAS } from './personas/saoPaulo';
import { TOKYO_PERSONAS } from './personas/tokyo';

export interface SeedMember extends Persona {
  id: string;
  city: SeedCity;
}

/** How many members are created or renewed at a time. */
export const SEED_CONCURRENCY = 8;

export function getSeedMemberId(name: string): string {
  return `seed-${deburr(name).toLowerCase()}`;
}

function assignCity(city: SeedCity, personas: Persona[]): SeedMember[] {
  return personas.map((persona) => ({ ...persona, id: getSeedMemberId(persona.name), city }));
}

/** The illustrated members. The test accounts are not among them. */
export const SEED_MEMBERS = [
  ...assignCity(LISBON, LISBON_WOMEN_PERSONAS),
  ...assignCity(LISBON, LISBON_MEN_PERSONAS),
  ...assignCity(LISBON, LISBON_NON_BINARY_PERSONAS),
  ...assignCity(TOKYO, TOKYO_PERSONAS),
  ...assignCity(SAO_PAULO, SAO_PAULO_PERSONAS),
];

export function findSeedMember(userId: string): SeedMember | undefined {
  return SEED_MEMBERS.find((member) => member.id === userId);
}

type Orientation = Pick<Persona, 'gender' | 'seeking'>;

export function areCompatible(first: Orientation, second: Orientation): boolean {
  return first.seeking.includes(second.gender) && second.seeking.includes(first.gender);
}
