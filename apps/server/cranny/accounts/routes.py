from apiflask import APIBlueprint
from flask_limiter.util import get_remote_address

from cranny.accounts import service
from cranny.accounts.authentication import auth, get_current_user
from cranny.accounts.schemas import AccountIn, GuestIn, SessionOut, UserOut
from cranny.rate_limits import limiter, scale_limit

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/guest")
@limiter.limit(scale_limit(60, "hour"), key_func=get_remote_address)
@blueprint.input(GuestIn)
@blueprint.output(SessionOut)
def create_guest(json_data: GuestIn) -> SessionOut:
    return service.create_guest(json_data)


@blueprint.get("/account")
@blueprint.auth_required(auth)
@blueprint.output(UserOut)
def get_account() -> UserOut:
    return UserOut.model_validate(get_current_user())


@blueprint.patch("/account")
@blueprint.auth_required(auth)
@blueprint.input(AccountIn)
@blueprint.output(UserOut)
def update_account(json_data: AccountIn) -> UserOut:
    service.update_account(get_current_user(), json_data)
    return UserOut.model_validate(get_current_user())
