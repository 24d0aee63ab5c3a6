/** A closed tab cannot check. */
export const scheduleBackgroundCheck = async (): Promise<void> => {};
