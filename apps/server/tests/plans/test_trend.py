from datetime import UTC, datetime, timedelta

import pytest

from cranny.content_files import CONTENT_DIRECTORY, read_content_file
from cranny.pests.sheet import PestSheet
from cranny.plans.trend import build_periods, judge_trend, list_check_times

START = datetime(2027, 1, 1, tzinfo=UTC)
FOLLOW_UP = read_content_file(
    CONTENT_DIRECTORY / "pests/silverfish.yaml", PestSheet
).follow_up.model_copy(update={"check_days": [7, 14, 28], "clear_after_days": 28})


def create_periods(counts_by_day):
    counts = [(START + timedelta(days=day), count) for day, count in counts_by_day.items()]
    return build_periods(START, counts)


def list_check_days(counts_by_day):
    times = list_check_times(START, create_periods(counts_by_day), FOLLOW_UP)
    return [(time - START).days for time in times]


@pytest.mark.parametrize(
    ("counts_by_day", "expected"),
    [
        pytest.param({}, "too_early", id="no_counts"),
        pytest.param({7: 10}, "too_early", id="one_count"),
        pytest.param({1: 10, 3: 0}, "too_early", id="under_a_week"),
        pytest.param({7: 0, 14: 0}, "too_early", id="nothing_found_yet"),
        pytest.param({7: 10, 14: 4}, "falling", id="fewer"),
        pytest.param({7: 7, 28: 9}, "falling", id="more_over_a_longer_period"),
        pytest.param({14: 10, 16: 4}, "not_improving", id="fewer_over_a_shorter_period"),
        pytest.param({7: 10, 14: 1, 21: 6}, "not_improving", id="rebound"),
        pytest.param({7: 10, 14: 3, 21: 3, 28: 3}, "not_improving", id="plateau"),
        pytest.param({7: 10, 34: 0}, "falling", id="one_day_short_of_clear"),
        pytest.param({7: 10, 35: 0}, "gone", id="clear_period_reached"),
        pytest.param({7: 10, 21: 0, 35: 0, 42: 1}, "not_improving", id="returned"),
    ],
)
def test_verdict(counts_by_day, expected):
    assert judge_trend(create_periods(counts_by_day), FOLLOW_UP) == expected


def test_counts_within_hours_form_one_check():
    assert [period.count for period in create_periods({7: 3, 7.1: 2})] == [5]


def test_checks_already_done_are_not_listed():
    assert list_check_days({8: 5}) == [14, 28]


def test_last_interval_repeats_after_the_schedule():
    assert list_check_days({7: 5, 30: 2}) == [44]


def test_no_check_is_due_once_the_pest_is_gone():
    assert list_check_days({7: 5, 35: 0}) == []
