from flask import Blueprint, redirect, render_template, session, url_for
from flask.typing import ResponseReturnValue
from flask_limiter.util import get_remote_address
from flask_wtf import FlaskForm
from pydantic import ValidationError
from wtforms import EmailField, StringField

from cranny.accounts.schemas import CodeRequestIn
from cranny.admin import editors
from cranny.admin.views.base import FORM_METHODS
from cranny.rate_limits import limiter, scale_limit

blueprint = Blueprint("sign_in", __name__, url_prefix="/admin", template_folder="../templates")


class EmailForm(FlaskForm):  # type: ignore[misc]
    email = EmailField("E-mail address", render_kw={"autocomplete": "email"})


class CodeForm(FlaskForm):  # type: ignore[misc]
    code = StringField("Code", render_kw={"autocomplete": "one-time-code", "inputmode": "numeric"})


@blueprint.route("/sign-in", methods=FORM_METHODS)
@limiter.limit(scale_limit(30, "hour"), key_func=get_remote_address, methods=["POST"])
def request_code() -> ResponseReturnValue:
    form = EmailForm()
    if form.validate_on_submit():
        try:
            session["email"] = CodeRequestIn(email=form.email.data or "").email
        except ValidationError:
            form.email.errors = ["Enter an e-mail address."]
        else:
            editors.request_sign_in_code(session["email"])
            return redirect(url_for(".verify_code"))
    return render_template("back_office/sign_in.html", locale="en", form=form, field=form.email)


@blueprint.route("/sign-in/code", methods=FORM_METHODS)
@limiter.limit(scale_limit(60, "hour"), key_func=get_remote_address, methods=["POST"])
def verify_code() -> ResponseReturnValue:
    if "email" not in session:
        return redirect(url_for(".request_code"))
    form = CodeForm()
    if form.validate_on_submit():
        if editors.sign_in(session["email"], "".join((form.code.data or "").split())):
            return redirect(url_for("admin.index"))
        form.code.errors = ["That code is wrong or has expired."]
    return render_template("back_office/sign_in.html", locale="en", form=form, field=form.code)


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    if FlaskForm().validate() and editors.find_signed_in_editor():
        editors.sign_out()
    return redirect(url_for("admin.index"))
