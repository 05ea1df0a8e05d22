import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';

type TimeProps = {
  time: number;
  /** Shows the time elapsed since `time`, with the date as a tooltip. */
  relative?: boolean;
};

export function Time({ time, relative }: TimeProps) {
  const dateText = format(time, 'd MMM yyyy, HH:mm');
  return (
    <time dateTime={new Date(time).toISOString()} title={relative ? dateText : undefined}>
      {relative ? formatDistanceToNowStrict(time, { addSuffix: true }) : dateText}
    </time>
  );
}
