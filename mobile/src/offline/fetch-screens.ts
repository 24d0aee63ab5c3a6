/** A phone has every screen in its bundle. */
export const fetchScreens = async (): Promise<void> => {};
