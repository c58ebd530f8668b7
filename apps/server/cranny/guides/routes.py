from apiflask import APIBlueprint, FileSchema
from flask import Response

from cranny.accounts.authentication import auth, get_current_user
from cranny.guides import ebooks, service
from cranny.guides.schemas import ArticleListOut
from cranny.http_caching import create_conditional_response, create_immutable_response

blueprint = APIBlueprint("guides", __name__)


@blueprint.get("/articles")
@blueprint.auth_required(auth)
@blueprint.output(ArticleListOut)
def list_articles() -> Response:
    return create_conditional_response(service.list_articles(get_current_user().locale))


@blueprint.get("/ebooks/<slug:file_id>.pdf")
@blueprint.output(FileSchema(), content_type="application/pdf")
def download_ebook(file_id: str) -> Response:
    content = ebooks.get_pdf(file_id)
    return create_immutable_response(content, "application/pdf")
