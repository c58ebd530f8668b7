from apiflask import APIBlueprint
from flask import Response

from cranny.accounts.authentication import auth, get_current_user
from cranny.http_caching import create_conditional_response
from cranny.pests import service
from cranny.pests.schemas import PestListOut

blueprint = APIBlueprint("pests", __name__)


@blueprint.get("/pests")
@blueprint.auth_required(auth)
@blueprint.output(PestListOut)
def list_pests() -> Response:
    user = get_current_user()
    pests = service.list_pests(user.locale, is_in_germany=user.is_in_germany)
    return create_conditional_response(pests)
