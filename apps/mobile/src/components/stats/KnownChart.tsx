// Known words over time.
import { addDays, daysBetween } from '@song/core/progress/calendar';
import Svg, { Path } from 'react-native-svg';

import { Caption, NoChart } from '@/components/stats/ChartParts';
import { fullDate } from '@/components/stats/dates';
import { Card } from '@/components/ui/Card';
import { useColors } from '@/context/theme-context';
import { plural } from '@/utils/format';

const WIDTH = 1000;
const HEIGHT = 130;
const MARGIN = 3;

export function KnownChart({ points }: { points: { date: string; count: number }[] }) {
    const colors = useColors();
    const most = Math.max(0, ...points.map(({ count }) => count));
    if (most === 0) {
        return <NoChart>Mark a word Known to start this chart.</NoChart>;
    }
    // The line rises from the day before the first record.
    const start = addDays(points[0].date, -1);
    const last = points[points.length - 1];
    const span = daysBetween(start, last.date);
    const y = (count: number) => HEIGHT - MARGIN - (count / most) * (HEIGHT - 2 * MARGIN);
    // A count holds until the day before the next change.
    const steps = points.map(({ date, count }) => {
        const day = daysBetween(start, date);
        return `H${((day - 1) / span) * WIDTH}L${(day / span) * WIDTH} ${y(count)}`;
    });
    const line = `M0 ${y(0)}${steps.join('')}`;
    return (
        <Card
            accessible
            role="img"
            aria-label={`Known words went from 0 on ${fullDate(start)} to ${last.count} on ${fullDate(last.date)}. The most was ${most}.`}
            className="gap-1.5"
        >
            <Caption left={plural(most, 'word')} />
            <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
                <Path d={`${line}V${HEIGHT}H0Z`} fill={colors.tint} />
                <Path
                    d={line}
                    fill="none"
                    stroke={colors.link}
                    strokeWidth={2.5}
                    strokeLinejoin="round"
                    vectorEffect="non-scaling-stroke"
                />
            </Svg>
            <Caption left={fullDate(start)} right={fullDate(last.date)} />
        </Card>
    );
}
