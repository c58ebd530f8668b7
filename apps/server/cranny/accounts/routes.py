from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file
from flask_limiter.util import get_remote_address

from cranny.accounts import codes, deletion, export, merge, service
from cranny.accounts.authentication import auth, get_current_session_id, get_current_user
from cranny.accounts.schemas import (
    AccountIn,
    CodeRequestIn,
    GuestIn,
    MergeIn,
    SessionOut,
    UserOut,
    VerificationIn,
)
from cranny.rate_limits import limiter, scale_limit

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/guest")
@limiter.limit(scale_limit(60, "hour"), key_func=get_remote_address)
@blueprint.input(GuestIn)
@blueprint.output(SessionOut)
def create_guest(json_data: GuestIn) -> SessionOut:
    return service.create_guest(json_data)


@blueprint.post("/auth/code")
@limiter.limit(scale_limit(30, "hour"), key_func=get_remote_address)
@blueprint.input(CodeRequestIn)
@blueprint.output({}, status_code=204)
def request_code(json_data: CodeRequestIn) -> str:
    codes.send_code(json_data.email, "sign_in", json_data.locale)
    return ""


@blueprint.post("/auth/verify")
@limiter.limit(scale_limit(60, "hour"), key_func=get_remote_address)
@blueprint.input(VerificationIn)
@blueprint.output(SessionOut)
def verify_code(json_data: VerificationIn) -> SessionOut:
    return service.sign_in(json_data)


@blueprint.post("/auth/merge")
@blueprint.auth_required(auth)
@blueprint.input(MergeIn)
@blueprint.output(UserOut)
def merge_guest(json_data: MergeIn) -> UserOut:
    merge.merge_guest(get_current_user(), get_current_session_id(), json_data.guest_token)
    return UserOut.model_validate(get_current_user())


@blueprint.post("/auth/sign-out")
@blueprint.auth_required(auth)
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    service.sign_out(get_current_user(), get_current_session_id())
    return ""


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


@blueprint.delete("/account")
@blueprint.auth_required(auth)
@blueprint.output({}, status_code=204)
def delete_account() -> str:
    deletion.delete_account(get_current_user().id)
    return ""


@blueprint.get("/account/export")
@limiter.limit(scale_limit(10, "hour"))
@blueprint.auth_required(auth)
@blueprint.output(FileSchema(), content_type="application/zip")
def export_account() -> Response:
    archive = export.create_export_archive(get_current_user())
    response = send_file(archive, as_attachment=True, download_name="cranny-data.zip")
    response.headers["Cache-Control"] = "no-store"
    return response
