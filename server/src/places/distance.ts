export interface Position {
  lat: number;
  lng: number;
}

const KM_PER_DEGREE = 111.2;

/** Treats the ground as flat, which is close enough within a city's surroundings. */
export function kmBetween(a: Position, b: Position): number {
  const east = (a.lng - b.lng) * Math.cos((a.lat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.sqrt(east ** 2 + (a.lat - b.lat) ** 2);
}
