from apiflask import APIBlueprint
from flask import Response

from cranny.http_caching import create_conditional_response, serialize_with_etag
from cranny.legal import service
from cranny.legal.schemas import LegalPageListOut, LegalPageQuery

blueprint = APIBlueprint("legal", __name__)


@blueprint.get("/legal-pages")
@blueprint.input(LegalPageQuery, location="query")
@blueprint.output(LegalPageListOut)
def list_legal_pages(query_data: LegalPageQuery) -> Response:
    pages = service.list_legal_pages(query_data.locale)
    return create_conditional_response(serialize_with_etag(pages))
