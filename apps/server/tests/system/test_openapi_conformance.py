"""Generated requests to every operation of the published OpenAPI document."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from cranny.assets.service import store_asset
from cranny.database import db
from cranny.settings import SERVER_DIRECTORY
from cranny.shop.editing import adjust_stock
from dev.senders import find_code
from tests.api_client import create_id, encode_image
from tests.orders.checkout import EMAIL, get_order, place_paid_order
from tests.speech.recordings import DICTATION
from tests.user_records import ADDRESS, COUNT, create_records

DOCUMENT_PATH = SERVER_DIRECTORY.parents[1] / "packages" / "api-client" / "openapi.json"
SCHEMA = schemathesis.openapi.from_path(DOCUMENT_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
# Each of these requests typesets a PDF. Their success is covered by the guide and report tests.
PDF_PATHS = {"/ebooks/{file_id}.pdf", "/identifications/{identification_id}/report"}
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
LINES = [{"variantId": "trap-1", "quantity": 1}]


@pytest.fixture
def user(sign_in):
    return sign_in()


@pytest.fixture
def path_values(app, user):
    """The ids of the user's records, so that requests get past 404."""
    ids = create_records(user)
    with app.app_context():
        adjust_stock("trap-1", 1000)
        asset_id = store_asset(encode_image(), "image/jpeg")
        db.session.commit()
    order_id = place_paid_order(user, lines=LINES)
    return ids | {"asset_id": asset_id, "order_id": order_id, "product_id": "trap"}


@pytest.fixture
def field_values(client, user, guest, path_values, sent_mail):
    """An accepted value for each body field that a generator would rarely get right."""
    client.post("/auth/code", json={"email": EMAIL})
    return {
        **ADDRESS,
        **COUNT,
        "address": ADDRESS,
        "changedAt": COUNT["countedAt"],
        "chosenPestId": "silverfish",
        "code": find_code(sent_mail[-1].body),
        "email": EMAIL,
        "guestToken": guest.token,
        "id": create_id(),
        "imageUrls": [f"/media/{path_values['media_id']}"],
        "isDone": True,
        "lines": LINES,
        "notifyAppointments": True,
        "notifyOrders": True,
        "orderEmail": EMAIL,
        "orderNumber": get_order(user, path_values["order_id"])["number"],
        "platform": "ios",
        "pushToken": "ExponentPushToken[conformance]",
        "receiptEmail": EMAIL,
    }


def list_body_fields(operation):
    request_body = operation.definition.raw.get("requestBody")
    if request_body is None:
        return []
    [content] = request_body["content"].values()
    schema_name = content["schema"]["$ref"].rpartition("/")[2]
    return list(SCHEMA.raw_schema["components"]["schemas"][schema_name]["properties"])


def select_path_values(operation, path_values):
    names = [parameter.name for parameter in operation.path_parameters]
    return {name: path_values[name] for name in names if name in path_values}


def build_valid_case(operation, path_values, field_values):
    file = DICTATION if operation.path == "/transcribe" else encode_image()
    values = field_values | {"file": file}
    fields = list_body_fields(operation)
    options = {"body": {name: values[name] for name in fields if name in values}} if fields else {}
    return operation.Case(path_parameters=select_path_values(operation, path_values), **options)


def call_and_validate(case, user):
    response = case.call(app=user.app, headers={"Authorization": f"Bearer {user.token}"})
    case.validate_response(response, checks=CHECKS)
    return response


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_every_response_matches_its_schema(operation, user, path_values, field_values):
    if operation.path not in PDF_PATHS:
        response = call_and_validate(build_valid_case(operation, path_values, field_values), user)
        assert response.status_code < 300, response.text

    @settings(max_examples=20, suppress_health_check=list(HealthCheck), phases=[Phase.generate])
    @given(data=st.data())
    def check_generated_case(data):
        mode = data.draw(st.sampled_from(GenerationMode))
        case = data.draw(operation.as_strategy(generation_mode=mode))
        case.path_parameters |= select_path_values(operation, path_values)
        if isinstance(case.body, dict):
            for name in list_body_fields(operation):
                if name in field_values and name != "id" and data.draw(st.booleans()):
                    case.body[name] = field_values[name]
        call_and_validate(case, user)

    check_generated_case()
