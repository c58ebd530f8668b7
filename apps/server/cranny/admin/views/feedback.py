"""What the advisor got wrong or could not answer."""

from typing import Any
from uuid import UUID

from flask import Response, abort, url_for
from flask_admin import expose
from markupsafe import Markup

from cranny.admin.formatting import format_link, format_thumbnail
from cranny.admin.views.base import RecordListView, create_formatter
from cranny.conversations.models import Conversation, Message
from cranny.database import db
from cranny.media.models import Media
from cranny.media.service import load_photo
from cranny.pests.models import Pest
from cranny.plans.models import Correction


def get_conversation_title(row: Correction | Message) -> str:
    if row.conversation_id is None:
        return "Deleted by the user"
    return db.session.get_one(Conversation, row.conversation_id).title


def get_pest_name(pest_id: str | None) -> str:
    return db.session.get_one(Pest, pest_id).name.en if pest_id else ""


def format_training_photos(correction: Correction) -> Markup:
    urls = [url_for(".show_photo", media_id=media_id) for media_id in correction.training_media_ids]
    return Markup(" ").join(format_link(url, format_thumbnail(url)) for url in urls)


class CorrectionView(RecordListView):
    column_list = [
        "created_at",
        "conversation_id",
        "rejected_pest_id",
        "rejected_confidence",
        "chosen_pest_id",
        "training_media_ids",
    ]
    column_labels = {
        "created_at": "Time",
        "conversation_id": "Description",
        "rejected_pest_id": "Rejected",
        "rejected_confidence": "Confidence",
        "chosen_pest_id": "Chosen instead",
        "training_media_ids": "Photos shared with consent",
    }
    column_searchable_list = ["rejected_pest_id", "chosen_pest_id"]
    search_hint = "Pest"
    column_sortable_list = ["created_at", "rejected_confidence"]
    column_default_sort = ("created_at", True)
    column_formatters = {
        "conversation_id": create_formatter(get_conversation_title),
        "rejected_pest_id": create_formatter(lambda row: get_pest_name(row.rejected_pest_id)),
        "chosen_pest_id": create_formatter(lambda row: get_pest_name(row.chosen_pest_id)),
        "rejected_confidence": create_formatter(lambda row: f"{row.rejected_confidence:.0%}"),
        "training_media_ids": create_formatter(format_training_photos),
    }

    @expose("/photos/<uuid:media_id>")
    def show_photo(self, media_id: UUID) -> Response:
        media = db.get_or_404(Media, media_id)
        if not media.has_training_consent or media.user_id is None:
            abort(404)
        return Response(load_photo(media_id), mimetype="image/jpeg")


class UnansweredQuestionView(RecordListView):
    column_list = ["created_at", "text", "conversation_id"]
    column_labels = {"created_at": "Time", "text": "Question", "conversation_id": "Began with"}
    column_searchable_list = ["text"]
    search_hint = "Question"
    column_default_sort = ("created_at", True)
    column_formatters = {"conversation_id": create_formatter(get_conversation_title)}

    def get_query(self) -> Any:
        return super().get_query().filter(Message.is_unanswered)

    def get_count_query(self) -> Any:
        return super().get_count_query().filter(Message.is_unanswered)
