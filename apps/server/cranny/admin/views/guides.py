from flask_wtf.file import FileField, FileRequired
from wtforms import BooleanField, DateField, FormField, SelectChoice, SelectField

from cranny.admin.fields import (
    ChoicesField,
    MarkdownForm,
    create_id_field,
    create_paragraph_field,
    create_title_field,
    list_pest_choices,
)
from cranny.admin.form_page import BackOfficeForm, FormValues
from cranny.admin.formatting import format_asset_thumbnail
from cranny.admin.views.base import create_formatter, create_link_formatter
from cranny.admin.views.editable import EditableListView
from cranny.assets.service import store_asset
from cranny.database import get_utc_now
from cranny.guides.draft import ArticleDraft
from cranny.guides.models import Article
from cranny.guides.service import save_article
from cranny.media.images import normalize_photo

KIND_LABELS = {"article": "Article", "ebook": "E-book"}
COVER_HINT = "3:2 for an article, A5 portrait for an e-book."


class GuideForm(BackOfficeForm):
    kind = SelectField(
        "Kind", choices=[SelectChoice(kind, label) for kind, label in KIND_LABELS.items()]
    )
    title = create_title_field("Title")
    summary = create_paragraph_field("Summary")
    body = FormField(
        MarkdownForm,
        "Text",
        description="Markdown. Link with [name](/pest/bed-bug), show a plate with "
        "![caption](/plate/bed-bug). An e-book's PDF is typeset from this text.",
    )
    cover = FileField("Cover", description=COVER_HINT)
    pest_ids = ChoicesField("Pests", choices=list_pest_choices)
    published_on = DateField("Date", default=lambda: get_utc_now().date())
    is_featured = BooleanField("Featured on Home")
    is_published = BooleanField("Published", default=True)


class NewGuideForm(GuideForm):
    id = create_id_field()
    cover = FileField("Cover", [FileRequired()], description=COVER_HINT)


class GuideView(EditableListView):
    record_name = "guide"
    add_form_class = NewGuideForm
    edit_form_class = GuideForm
    add_label = "Add a guide"
    column_list = ["cover", "title", "kind", "is_featured", "is_published", "published_at"]
    column_labels = {"is_featured": "Featured", "is_published": "Published", "published_at": "Date"}
    column_searchable_list = ["id", "title"]
    search_hint = "Title"
    column_sortable_list = ["kind", "published_at"]
    column_default_sort = ("published_at", True)
    column_formatters = {
        "cover": create_formatter(lambda guide: format_asset_thumbnail(guide.cover_asset_id)),
        "title": create_link_formatter(".edit_record", lambda guide: guide.title.en),
        "kind": create_formatter(lambda guide: KIND_LABELS[guide.kind]),
        "published_at": create_formatter(lambda guide: guide.published_on),
    }

    def read_values(self, record: Article) -> FormValues:
        return ArticleDraft.model_validate(record, from_attributes=True).model_dump()

    def list_picture_ids(self, record: Article) -> list[str]:
        return [record.cover_asset_id]

    def save_values(self, values: FormValues) -> None:
        if cover := values.pop("cover"):
            values["cover_asset_id"] = store_asset(normalize_photo(cover.read()), "image/jpeg")
        save_article(ArticleDraft.model_validate(values))
