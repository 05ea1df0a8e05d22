export interface SeedCity {
  name: string;
  lat: number;
  lng: number;
  timeZone: string;
}

export const LISBON: SeedCity = {
  name: 'Lisbon',
  lat: 38.7223,
  lng: -9.1393,
  timeZone: 'Europe/Lisbon',
};
export const TOKYO: SeedCity = {
  name: 'Tokyo',
  lat: 35.6895,
  lng: 139.6917,
  timeZone: 'Asia/Tokyo',
};
export const SAO_PAULO: SeedCity = {
  name: 'São Paulo',
  lat: -23.5475,
  lng: -46.6361,
  timeZone: 'America/Sao_Paulo',
};

/** The first city is the default device position in development. */
export const SEED_CITIES: [SeedCity, ...SeedCity[]] = [LISBON, TOKYO, SAO_PAULO];
