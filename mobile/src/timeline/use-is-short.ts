import { useWindowDimensions } from 'react-native';

const SHORT_BELOW = 520;

/** A phone on its side, or a zoomed page, has no room for the lead card. A header button stands in for it. */
export const useIsShort = (): boolean => useWindowDimensions().height < SHORT_BELOW;
