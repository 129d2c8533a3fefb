// Calendar days in words. The interface is English, and these need no locale data.
const MONTHS = 'January February March April May June July August September October November December'.split(' ');

const monthOf = (date: string) => MONTHS[Number(date.slice(5, 7)) - 1];

export const monthName = (month: string) => `${monthOf(month)} ${month.slice(0, 4)}`;
export const dayOfMonth = (date: string) => Number(date.slice(8));
export const shortDate = (date: string) => `${dayOfMonth(date)} ${monthOf(date).slice(0, 3)}`;
export const fullDate = (date: string) => `${shortDate(date)} ${date.slice(0, 4)}`;
