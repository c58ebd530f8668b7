"""Records what the user did and found. Every change can be repeated, as offline phones do."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from cranny.accounts.models import User
from cranny.database import db, get_utc_now
from cranny.errors import ApiError, ErrorCode, NotFoundError
from cranny.live.events import publish_change
from cranny.pests.catalogue import get_catalogue
from cranny.plans.models import Count, Identification, Plan
from cranny.plans.presenter import present_results
from cranny.plans.schemas import CountIn, PlanOut, StepIn
from cranny.plans.trend import judge_trend

MAX_COUNTS_PER_PLAN = 500


def update_step(user: User, plan_id: UUID, step_id: str, change: StepIn) -> PlanOut:
    identification = lock_plan(user, plan_id)
    plan = identification.plan
    step = next((step for step in plan.steps if step.id == step_id), None)
    if step is None:
        raise NotFoundError("step", step_id)
    changed_at = clamp_device_time(change.changed_at, plan)
    if step.changed_at is None or step.changed_at <= changed_at:
        changed_step = step.model_copy(update={"is_done": change.is_done, "changed_at": changed_at})
        plan.steps = [changed_step if other is step else other for other in plan.steps]
    return save_progress(user, identification)


def add_count(user: User, plan_id: UUID, count_id: UUID, count: CountIn) -> PlanOut:
    identification = lock_plan(user, plan_id)
    plan = identification.plan
    if all(stored.id != count_id for stored in plan.counts):
        if len(plan.counts) >= MAX_COUNTS_PER_PLAN:
            message = f"A plan holds at most {MAX_COUNTS_PER_PLAN} counts."
            raise ApiError(409, ErrorCode.CONFLICT, message)
        counted_at = clamp_device_time(count.counted_at, plan)
        plan.counts.append(Count(id=count_id, count=count.count, counted_at=counted_at))
        plan.counts.sort(key=lambda stored: stored.counted_at)
    return save_progress(user, identification)


def delete_count(user: User, plan_id: UUID, count_id: UUID) -> PlanOut:
    identification = lock_plan(user, plan_id)
    plan = identification.plan
    plan.counts = [count for count in plan.counts if count.id != count_id]
    return save_progress(user, identification)


def lock_plan(user: User, plan_id: UUID) -> Identification:
    """Locks the user's plan and returns its latest identification."""
    identification = db.session.scalar(
        select(Identification)
        .filter_by(plan_id=plan_id, user_id=user.id)
        .join(Identification.plan)
        .options(contains_eager(Identification.plan))
        .order_by(Identification.created_at.desc())
        .limit(1)
        .with_for_update(of=Plan, key_share=True)
    )
    if identification is None:
        raise NotFoundError("plan", plan_id)
    return identification


def clamp_device_time(device_time: datetime, plan: Plan) -> datetime:
    """Limits a time from a phone, whose clock may be wrong, to the plan's lifetime."""
    return min(max(device_time, plan.created_at), get_utc_now()).astimezone(UTC)


def save_progress(user: User, identification: Identification) -> PlanOut:
    catalogue = get_catalogue()
    plan = identification.plan
    sheet = catalogue.sheets[plan.pest_id]
    if sheet.follow_up:
        plan.is_open = judge_trend(plan.build_periods(), sheet.follow_up) != "gone"
    else:
        plan.is_open = sheet.verdict != "harmless" and not all(step.is_done for step in plan.steps)
    result = present_results([identification], user, catalogue)[0]
    publish_change(user.id, "plan", plan.id)
    db.session.commit()
    return result.plan
