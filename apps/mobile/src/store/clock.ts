// The one place where the records read the device's clock and time zone.
import { type Moment, momentAt } from '@song/core/progress/calendar';

export function currentMoment(): Moment {
    const date = new Date();
    return momentAt(date.getTime(), date.getTimezoneOffset());
}
