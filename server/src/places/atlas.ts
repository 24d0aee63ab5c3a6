import { type Areas, readAreas } from './areas';
import { cityFinder } from './districts';
import { type Names, readNames } from './names';
import { readSettlements, type Settlement, type Settlements } from './settlements';

/** The bundled tables, as search and address matching read them. */
export interface Atlas {
  settlements: Settlements;
  areas: Areas;
  names: Names;
  cityOf(place: Settlement): Settlement;
}

export function readAtlas(): Atlas {
  const settlements = readSettlements();
  let names: Names | undefined;
  return {
    settlements,
    areas: readAreas(),
    cityOf: cityFinder(settlements),
    // The largest table by far, and looking up an id does not need it.
    get names() {
      return (names ??= readNames(settlements));
    },
  };
}
