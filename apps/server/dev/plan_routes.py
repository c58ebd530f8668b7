"""Lets end-to-end tests advance a plan by weeks without waiting."""

from datetime import timedelta
from uuid import UUID

from apiflask import APIBlueprint
from sqlalchemy import update

from cranny.database import db
from cranny.plans.models import Count, Plan

blueprint = APIBlueprint("dev_plans", __name__, enable_openapi=False)


@blueprint.post("/dev/plans/<uuid:plan_id>/backdate/<int:day_count>")
def backdate_plan(plan_id: UUID, day_count: int) -> tuple[str, int]:
    offset = timedelta(days=day_count)
    db.session.execute(
        update(Plan).filter_by(id=plan_id).values(created_at=Plan.created_at - offset)
    )
    db.session.execute(
        update(Count).filter_by(plan_id=plan_id).values(counted_at=Count.counted_at - offset)
    )
    db.session.commit()
    return "", 204
