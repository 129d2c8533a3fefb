// A browser can't schedule a notification.
export const remindersAvailable = false;
export const askToRemind = async () => false;
export const mayRemind = async () => false;
export const scheduleReminder = async () => undefined;
