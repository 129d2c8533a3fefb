// Keeps the phone's reminder at the profile's time, also when that comes from another device or the profile is erased.
import { useEffect } from 'react';

import { showToast } from '@/components/ui/Toast';
import { scheduleReminder } from '@/services/reminder';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/selectors';

export function useReminder(): void {
    const time = useAppSelector((state) => selectProfile(state)?.reminderTime ?? null);
    useEffect(() => {
        scheduleReminder(time).catch(() => time && showToast({ message: 'The daily reminder could not be set.' }));
    }, [time]);
}
