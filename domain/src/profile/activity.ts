import { PROFILE_LIMITS } from '../limits/profile';
import { getLocalDate, isTimeZone } from '../localDate';
import type { User } from '../model/user';

type Activity = Pick<User, 'timeZone' | 'activeDates' | 'lastActiveAt'>;

/** The fields that change when the member opens the app. An unknown time zone is ignored. */
export function getActivityChanges(
  activity: Activity,
  reportedTimeZone: string,
  now: number,
): Partial<Activity> {
  const changes: Partial<Activity> = {};

  const timeZone = isTimeZone(reportedTimeZone) ? reportedTimeZone : activity.timeZone;
  if (timeZone !== activity.timeZone) changes.timeZone = timeZone;

  const localDate = getLocalDate(now, timeZone);
  if (!activity.activeDates.includes(localDate)) {
    changes.activeDates = [...activity.activeDates, localDate]
      .sort()
      .slice(-PROFILE_LIMITS.maxActiveDates);
  }

  if (now - activity.lastActiveAt >= PROFILE_LIMITS.activityResolutionMs)
    changes.lastActiveAt = now;
  return changes;
}
