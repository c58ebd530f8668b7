"""The public web page on which a user deletes their account without the app."""

from typing import Literal

from apiflask import APIBlueprint
from flask import Response, render_template, request
from flask_limiter.util import get_remote_address
from pydantic import ValidationError

from cranny.accounts.codes import send_code
from cranny.accounts.deletion import delete_account_by_code
from cranny.accounts.deletion_texts import ERROR_TEXTS, PAGE_TEXTS
from cranny.accounts.schemas import CodeRequestIn, VerificationIn
from cranny.errors import ApiError, ErrorCode
from cranny.localization import Locale
from cranny.rate_limits import limiter, scale_limit

Step = Literal["email", "code", "done"]

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; form-action 'self'; frame-ancestors 'none'"
)

blueprint = APIBlueprint(
    "account_deletion", __name__, template_folder="templates", enable_openapi=False
)


@blueprint.get("/delete-account")
def show_form() -> Response:
    return render_step("email")


@blueprint.post("/delete-account")
@limiter.limit(scale_limit(30, "hour"), key_func=get_remote_address)
def request_code() -> Response:
    try:
        form = CodeRequestIn.model_validate(request.form.to_dict())
        send_code(form.email, "deletion", select_locale())
    except ValidationError:
        return render_step("email", ErrorCode.VALIDATION_FAILED, 422)
    except ApiError as error:
        return render_step("email", error.code, error.status)
    return render_step("code")


@blueprint.post("/delete-account/confirm")
@limiter.limit(scale_limit(60, "hour"), key_func=get_remote_address)
def confirm_deletion() -> Response:
    try:
        form = VerificationIn.model_validate(request.form.to_dict())
        delete_account_by_code(form.email, form.code)
    except ValidationError:
        return render_step("code", ErrorCode.INVALID_CODE, 422)
    except ApiError as error:
        return render_step("code", error.code, error.status)
    return render_step("done")


@blueprint.errorhandler(429)
def show_rate_limit(error: Exception) -> Response:
    return render_step("email", ErrorCode.RATE_LIMITED, 429)


def select_locale() -> Locale:
    language = request.args.get("language") or request.accept_languages.best_match(["en", "de"])
    return "de" if language == "de" else "en"


def render_step(step: Step, error_code: ErrorCode | None = None, status: int = 200) -> Response:
    locale = select_locale()
    page = render_template(
        "delete_account.html",
        step=step,
        locale=locale,
        texts={key: text.get(locale) for key, text in PAGE_TEXTS.items()},
        email=request.form.get("email", ""),
        error=error_code and ERROR_TEXTS[error_code].get(locale),
    )
    return Response(page, status, {"Content-Security-Policy": CONTENT_SECURITY_POLICY})
