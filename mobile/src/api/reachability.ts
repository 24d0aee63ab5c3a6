import { create } from 'zustand';

/** Whether the latest request got an answer from our server. */
export const useReachable = create<boolean>(() => true);

export const setReachable = (reachable: boolean): void => useReachable.setState(reachable, true);
