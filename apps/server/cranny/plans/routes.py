from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from cranny.accounts.authentication import auth, get_current_user
from cranny.plans import progress, service
from cranny.plans.schemas import CountIn, PlanOut, ResultListOut, ResultOut, ResultQuery, StepIn
from cranny.schemas import create_json_response

blueprint = APIBlueprint("plans", __name__)


@blueprint.get("/identifications")
@blueprint.auth_required(auth)
@blueprint.input(ResultQuery, location="query")
@blueprint.output(ResultListOut)
def list_results(query_data: ResultQuery) -> Response:
    return create_json_response(service.list_results(get_current_user(), query_data))


@blueprint.get("/identifications/<uuid:identification_id>")
@blueprint.auth_required(auth)
@blueprint.output(ResultOut)
def get_result(identification_id: UUID) -> ResultOut:
    return service.get_result(get_current_user(), identification_id)


@blueprint.put("/plans/<uuid:plan_id>/steps/<slug:step_id>")
@blueprint.auth_required(auth)
@blueprint.input(StepIn)
@blueprint.output(PlanOut)
def update_step(plan_id: UUID, step_id: str, json_data: StepIn) -> PlanOut:
    return progress.update_step(get_current_user(), plan_id, step_id, json_data)


@blueprint.put("/plans/<uuid:plan_id>/counts/<uuid:count_id>")
@blueprint.auth_required(auth)
@blueprint.input(CountIn)
@blueprint.output(PlanOut)
def add_count(plan_id: UUID, count_id: UUID, json_data: CountIn) -> PlanOut:
    return progress.add_count(get_current_user(), plan_id, count_id, json_data)


@blueprint.delete("/plans/<uuid:plan_id>/counts/<uuid:count_id>")
@blueprint.auth_required(auth)
@blueprint.output(PlanOut)
def delete_count(plan_id: UUID, count_id: UUID) -> PlanOut:
    return progress.delete_count(get_current_user(), plan_id, count_id)
