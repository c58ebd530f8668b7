"""Judges from a plan's counts whether the control works, and schedules the next checks."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal

from cranny.pests.sheet import FollowUp

TrendVerdict = Literal["too_early", "falling", "gone", "not_improving"]

DAY = timedelta(days=1)
SAME_CHECK_INTERVAL = timedelta(hours=12)
MIN_OBSERVATION_DAYS = 7
FALLING_RATIO = 0.75


@dataclass(frozen=True)
class Period:
    """The finds between two checks."""

    start: datetime
    end: datetime
    count: int

    @property
    def day_count(self) -> float:
        return max(1.0, (self.end - self.start) / DAY)

    @property
    def count_per_day(self) -> float:
        return self.count / self.day_count


def count_days(start: datetime, end: datetime) -> int:
    return round((end - start) / DAY)


def build_periods(started_at: datetime, counts: Sequence[tuple[datetime, int]]) -> list[Period]:
    """Turns `(counted_at, count)` pairs into periods. Counts within 12 hours form one check."""
    periods: list[Period] = []
    for counted_at, count in sorted(counts):
        if periods and counted_at - periods[-1].end < SAME_CHECK_INTERVAL:
            periods[-1] = Period(periods[-1].start, periods[-1].end, periods[-1].count + count)
        else:
            periods.append(Period(periods[-1].end if periods else started_at, counted_at, count))
    return periods


def judge_trend(periods: Sequence[Period], follow_up: FollowUp) -> TrendVerdict:
    if len(periods) < 2:
        return "too_early"
    started_at, latest = periods[0].start, periods[-1]
    find_times = [period.end for period in periods if period.count > 0]
    if count_days(max(find_times, default=started_at), latest.end) >= follow_up.clear_after_days:
        return "gone"
    if not find_times or count_days(started_at, latest.end) < MIN_OBSERVATION_DAYS:
        return "too_early"
    # The two periods before the latest are the reference, so a plateau or a rebound is noticed.
    reference = periods[-3:-1]
    reference_rate = sum(period.count for period in reference) / sum(
        period.day_count for period in reference
    )
    return "falling" if latest.count_per_day <= FALLING_RATIO * reference_rate else "not_improving"


def list_check_times(
    started_at: datetime, periods: Sequence[Period], follow_up: FollowUp
) -> list[datetime]:
    """Returns the checks still to do. After the schedule ends, its last interval repeats."""
    if judge_trend(periods, follow_up) == "gone":
        return []
    last_check = periods[-1].end if periods else started_at
    elapsed_days = count_days(started_at, last_check)
    remaining_days = [day for day in follow_up.check_days if day > elapsed_days]
    if remaining_days:
        return [started_at + day * DAY for day in remaining_days]
    return [last_check + (follow_up.check_days[-1] - follow_up.check_days[-2]) * DAY]
