/** Whether a member must name a new admin before leaving: others stay, and none of them is one. */
export function needsSuccessor(
  members: readonly { id: string; admin: boolean }[],
  leaverId: string,
): boolean {
  const staying = members.filter(({ id }) => id !== leaverId);
  return staying.length > 0 && !staying.some(({ admin }) => admin);
}
