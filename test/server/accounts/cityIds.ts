export const CITY_IDS = { lisbon: 2267057, paris: 2988507, tokyo: 1850147 };
