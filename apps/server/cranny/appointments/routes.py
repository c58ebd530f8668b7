from apiflask import APIBlueprint

from cranny.accounts.authentication import auth, get_current_user
from cranny.appointments import service
from cranny.appointments.schemas import AppointmentListOut
from cranny.pagination import PageQuery

blueprint = APIBlueprint("appointments", __name__)


@blueprint.get("/appointments")
@blueprint.auth_required(auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(AppointmentListOut)
def list_appointments(query_data: PageQuery) -> AppointmentListOut:
    return service.list_appointments(get_current_user(), query_data)
