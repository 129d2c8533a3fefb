import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { askToRemind, mayRemind, remindersAvailable } from '@/services/reminder';
import { useAppDispatch } from '@/store/hooks';
import { saveProfile } from '@/store/library-thunks';

const FIRST_TIME = '19:00';
const STEP_MINUTES = 30;

const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const timeOf = (minutes: number) =>
    [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

export function ReminderRows({ time }: { time: string | null }) {
    const dispatch = useAppDispatch();
    const [refused, setRefused] = useState(false);
    const save = (reminderTime: string | null) => dispatch(saveProfile({ reminderTime }));

    // Permission can be withdrawn in the phone's settings, and a time can come from another device.
    useEffect(() => {
        const check = () => void mayRemind().then((allowed) => setRefused((was) => !allowed && (was || time !== null)));
        check();
        const listener = AppState.addEventListener('change', check);
        return () => listener.remove();
    }, [time]);

    async function turn(on: boolean) {
        const allowed = !on || (await askToRemind());
        setRefused(!allowed);
        if (allowed) {
            await save(on ? FIRST_TIME : null);
        }
    }

    if (!remindersAvailable) {
        return (
            <RowGroup>
                <Row label="Daily reminder" detail="A browser can’t schedule one. Set it in the phone app." />
            </RowGroup>
        );
    }
    return (
        <>
            <RowGroup>
                <Row label="Daily reminder">
                    <Toggle label="Daily reminder" value={time !== null} onChange={turn} />
                </Row>
                {time !== null && (
                    <Row label="Time">
                        <Stepper
                            label="reminder time"
                            value={minutesOf(time)}
                            valueText={time}
                            min={0}
                            max={24 * 60 - STEP_MINUTES}
                            step={STEP_MINUTES}
                            onChange={(minutes) => save(timeOf(minutes))}
                        />
                    </Row>
                )}
            </RowGroup>
            {refused && (
                <Notice
                    message="Notifications are turned off for this app, so it can’t remind you."
                    action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
                />
            )}
        </>
    );
}
