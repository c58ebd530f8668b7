from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from cranny.accounts.authentication import auth, get_current_user
from cranny.conversations import service, turns
from cranny.conversations.schemas import (
    ConversationIn,
    ConversationListOut,
    ConversationOut,
    CorrectionIn,
    MessageIn,
    MessageListOut,
    TurnOut,
)
from cranny.pagination import PageQuery
from cranny.rate_limits import limiter, scale_limit
from cranny.schemas import create_json_response

blueprint = APIBlueprint("conversations", __name__)


@blueprint.post("/conversations")
@blueprint.auth_required(auth)
@blueprint.input(ConversationIn)
@blueprint.output(ConversationOut)
def create_conversation(json_data: ConversationIn) -> ConversationOut:
    return service.create_conversation(get_current_user(), json_data.id)


@blueprint.get("/conversations")
@blueprint.auth_required(auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(ConversationListOut)
def list_conversations(query_data: PageQuery) -> Response:
    return create_json_response(service.list_conversations(get_current_user(), query_data))


@blueprint.get("/conversations/<uuid:conversation_id>")
@blueprint.auth_required(auth)
@blueprint.output(ConversationOut)
def get_conversation(conversation_id: UUID) -> ConversationOut:
    return service.describe_conversation(get_current_user(), conversation_id)


@blueprint.delete("/conversations/<uuid:conversation_id>")
@blueprint.auth_required(auth)
@blueprint.output({}, status_code=204)
def delete_conversation(conversation_id: UUID) -> str:
    service.delete_conversation(get_current_user(), conversation_id)
    return ""


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@blueprint.auth_required(auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(MessageListOut)
def list_messages(conversation_id: UUID, query_data: PageQuery) -> Response:
    return create_json_response(
        service.list_messages(get_current_user(), conversation_id, query_data)
    )


@blueprint.post("/conversations/<uuid:conversation_id>/messages")
@limiter.limit(scale_limit(60, "minute"))
@blueprint.auth_required(auth)
@blueprint.input(MessageIn)
@blueprint.output(TurnOut)
def send_message(conversation_id: UUID, json_data: MessageIn) -> Response:
    return create_json_response(turns.send_message(get_current_user(), conversation_id, json_data))


@blueprint.post("/identifications/<uuid:identification_id>/corrections")
@blueprint.auth_required(auth)
@blueprint.input(CorrectionIn)
@blueprint.output(TurnOut)
def correct_identification(identification_id: UUID, json_data: CorrectionIn) -> TurnOut:
    return turns.correct_identification(get_current_user(), identification_id, json_data)
