// The daily reminder, as a notification that the phone schedules itself.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const REMINDER = 'daily-reminder';

export const remindersAvailable: boolean = true;

/** Android shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
    if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(REMINDER, {
            name: 'Daily reminder',
            importance: Notifications.AndroidImportance.DEFAULT,
        });
    }
}

export async function askToRemind(): Promise<boolean> {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
}

export async function mayRemind(): Promise<boolean> {
    return (await Notifications.getPermissionsAsync()).granted;
}

/** `time` is `HH:MM`, or null for no reminder. It never asks for permission. */
export async function scheduleReminder(time: string | null): Promise<void> {
    await Notifications.cancelScheduledNotificationAsync(REMINDER);
    if (time === null || !(await mayRemind())) {
        return;
    }
    await createChannel();
    const [hour, minute] = time.split(':').map(Number);
    await Notifications.scheduleNotificationAsync({
        identifier: REMINDER,
        content: { title: 'Time for your words', body: 'A few cards keep your streak going.' },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: REMINDER },
    });
}
