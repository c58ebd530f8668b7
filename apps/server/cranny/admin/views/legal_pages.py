from flask import abort
from flask.typing import ResponseReturnValue
from flask_admin import BaseView, expose
from sqlalchemy import select

from cranny.admin.fields import MarkdownForm
from cranny.admin.form_page import BackOfficeForm, serve_form
from cranny.admin.views.base import FORM_METHODS, EditorsOnly
from cranny.database import db
from cranny.legal.models import LegalPage, LegalPageId
from cranny.legal.service import PAGE_TITLES, save_legal_page
from cranny.localization import LocalizedText


class LegalPageForm(BackOfficeForm, MarkdownForm):
    pass


class LegalPageView(EditorsOnly, BaseView):
    @expose("/")
    def index_view(self) -> str:
        pages = {page.id: page for page in db.session.scalars(select(LegalPage))}
        return self.render("back_office/legal_pages.html", titles=PAGE_TITLES, pages=pages)

    @expose("/<slug:page_id>/edit", FORM_METHODS)
    def edit_page(self, page_id: LegalPageId) -> ResponseReturnValue:
        if page_id not in PAGE_TITLES:
            abort(404)
        page = db.session.get(LegalPage, page_id)
        return serve_form(
            self,
            LegalPageForm,
            lambda values: save_legal_page(page_id, LocalizedText.model_validate(values)),
            action="Save legal page",
            record=page_id,
            title="Edit legal page",
            subtitle=PAGE_TITLES[page_id].en,
            stored_values=page.body.model_dump() if page else None,
            note="Write in Markdown. The app shows the page as soon as you save.",
        )
