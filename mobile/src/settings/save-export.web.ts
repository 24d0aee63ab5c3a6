export async function saveExport(json: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: 'friends-timeline.json' }).click();
  // Safari reads the address only after the click has returned.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** A download is the user's own file. */
export const discardExport = (): void => {};
