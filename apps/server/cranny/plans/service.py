"""Records identifications with their plans, and reads them back."""

from functools import cache
from uuid import UUID, uuid4

from sqlalchemy import Select, Uuid, bindparam, exists, select, tuple_, update
from sqlalchemy.orm import aliased, contains_eager

from cranny.accounts.models import User
from cranny.advisor.types import IdentificationReply
from cranny.database import db, get_utc_now, insert_record
from cranny.errors import NotFoundError
from cranny.pagination import fetch_page
from cranny.pests.catalogue import get_catalogue
from cranny.pests.sheet import PestSheet
from cranny.plans.models import Identification, Plan, PlanStep
from cranny.plans.presenter import present_results
from cranny.plans.schemas import ResultListOut, ResultOut, ResultQuery


def record_identification(
    user: User,
    conversation_id: UUID,
    reply: IdentificationReply,
    sheet: PestSheet,
    media_ids: list[UUID],
    *,
    is_first: bool,
) -> Identification:
    """Adds the conversation's new current result. The caller holds the conversation's lock."""
    plan = None
    if not is_first:
        db.session.execute(
            update(Identification)
            .filter_by(conversation_id=conversation_id, status="current")
            .values(status="revised")
        )
        plan = db.session.scalar(
            select(Plan).filter_by(conversation_id=conversation_id, pest_id=sheet.id)
        )
    plan = plan or create_plan(user, conversation_id, sheet)
    identification = Identification(
        id=uuid4(),
        user_id=user.id,
        conversation_id=conversation_id,
        plan_id=plan.id,
        plan=plan,
        pest_id=sheet.id,
        confidence=reply.confidence,
        confidence_band=reply.band,
        is_most_likely=reply.is_most_likely,
        matched_traits=reply.matched_traits,
        alternatives=reply.alternatives,
        media_ids=media_ids,
        status="current",
        created_at=get_utc_now(),
    )
    insert_record(identification)
    return identification


def reject_identification(identification: Identification) -> None:
    """Rejects every result for that pest in the conversation, whose lock the caller holds."""
    statement = update(Identification).filter_by(plan_id=identification.plan_id)
    db.session.execute(statement.values(status="rejected"))


def create_plan(user: User, conversation_id: UUID, sheet: PestSheet) -> Plan:
    steps = [PlanStep(section="now", **dict(step)) for step in sheet.immediate_steps]
    steps += [PlanStep(section="prevent", **dict(step)) for step in sheet.prevention_steps]
    plan = Plan(
        id=uuid4(),
        user_id=user.id,
        conversation_id=conversation_id,
        pest_id=sheet.id,
        steps=steps,
        counts=[],
        is_open=sheet.verdict != "harmless",
        created_at=get_utc_now(),
    )
    insert_record(plan)
    return plan


def get_identification(user: User, identification_id: UUID) -> Identification:
    identification = db.session.get(Identification, identification_id)
    if identification is None or identification.user_id != user.id:
        raise NotFoundError("identification", identification_id)
    return identification


def get_result(user: User, identification_id: UUID) -> ResultOut:
    return present_results([get_identification(user, identification_id)], user, get_catalogue())[0]


def list_results(user: User, query: ResultQuery) -> ResultListOut:
    statement = select_results(open_only=query.open_only).params(user_id=user.id)
    identifications, next_cursor = fetch_page(
        statement, Identification.created_at, Identification.id, query
    )
    results = present_results(identifications, user, get_catalogue())
    return ResultListOut(items=results, next_cursor=next_cursor)


@cache
def select_results(*, open_only: bool) -> Select[Identification]:
    """Selects the latest identification of each plan of the parameter `user_id`."""
    user_id = bindparam("user_id", type_=Uuid)
    statement = (
        select(Identification)
        .join(Identification.plan)
        .options(contains_eager(Identification.plan))
        .where(Identification.user_id == user_id)
    )
    if open_only:
        # The plan's own user_id lets PostgreSQL start from the few open plans of a long history.
        is_open = (Plan.user_id == user_id) & Plan.is_open
        return statement.where(Identification.status == "current", is_open)
    later = aliased(Identification)
    has_later = exists().where(
        later.plan_id == Identification.plan_id,
        tuple_(later.created_at, later.id) > tuple_(Identification.created_at, Identification.id),
    )
    return statement.where(~has_later)
