// Stands in for expo-notifications, expo-task-manager and expo-background-task, and lets a test play the system.

const tapListeners = new Set<(response: unknown) => void>();

export const notificationCentre = {
  permission: { granted: true, canAskAgain: true },
  /** What the user will answer when asked. */
  allows: true,
  timesAsked: 0,
  shown: [] as { content: { title: string; body: string }; trigger: unknown }[],
  channels: [] as string[],
  lastTap: null as unknown,
  tasks: new Map<string, () => Promise<unknown>>(),
  scheduledTasks: new Set<string>(),
  tap(request: unknown) {
    this.lastTap = { notification: { request } };
    tapListeners.forEach((listener) => listener(this.lastTap));
  },
};

const centre = notificationCentre;

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async (id: string) => void centre.channels.push(id),
  getPermissionsAsync: async () => centre.permission,
  async requestPermissionsAsync() {
    centre.timesAsked++;
    return (centre.permission = { granted: centre.allows, canAskAgain: centre.allows });
  },
  scheduleNotificationAsync: async (request: (typeof centre.shown)[number]) =>
    void centre.shown.push(request),
  dismissAllNotificationsAsync: async () => void (centre.shown = []),
  getLastNotificationResponse: () => centre.lastTap,
  clearLastNotificationResponse: () => void (centre.lastTap = null),
  addNotificationResponseReceivedListener(listener: (response: unknown) => void) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};

export const expoTaskManager = {
  defineTask: (name: string, task: () => Promise<unknown>) => centre.tasks.set(name, task),
};

export const expoBackgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name: string) => void centre.scheduledTasks.add(name),
};
