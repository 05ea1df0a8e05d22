/** `id` is the GeoNames id. */
export const SUGGESTED_CITIES = [
  { id: 2643743, name: 'London' },
  { id: 2988507, name: 'Paris' },
  { id: 1850147, name: 'Tokyo' },
  { id: 5128581, name: 'New York City' },
  { id: 3448439, name: 'São Paulo' },
  { id: 3128760, name: 'Barcelona' },
  { id: 3369157, name: 'Cape Town' },
  { id: 2147714, name: 'Sydney' },
];
