"""Shows what the fake senders received, newest first. `?to=` selects one recipient."""

from dataclasses import asdict
from typing import Any, cast

from apiflask import APIBlueprint
from flask import render_template, request

from cranny.notifications.interface import Mail
from cranny.services import get_services
from dev.senders import FakeMailSender, FakePushSender, find_code

blueprint = APIBlueprint("dev_outbox", __name__, template_folder="templates", enable_openapi=False)


@blueprint.get("/dev/mail")
def show_mail() -> str:
    return render_template("mail.html", locale="en", mails=select_mail())


@blueprint.get("/dev/mail.json")
def list_mail() -> dict[str, Any]:
    return {"items": [{**asdict(mail), "code": find_code(mail.body)} for mail in select_mail()]}


@blueprint.get("/dev/push.json")
def list_pushes() -> dict[str, Any]:
    pushes = reversed(cast(FakePushSender, get_services().push_sender).sent)
    token = request.args.get("to")
    return {"items": [asdict(push) for push in pushes if token in (None, push.token)]}


def select_mail() -> list[Mail]:
    mails = reversed(cast(FakeMailSender, get_services().mail_sender).sent)
    recipient = request.args.get("to", "").strip().lower()
    return [mail for mail in mails if recipient in ("", mail.recipient.lower())]
