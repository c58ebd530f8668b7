"""Prepares an API process before it serves, so that no request waits for one-time work."""

import gc
from typing import get_args

import structlog
from flask import Flask
from sqlalchemy.exc import DBAPIError

from cranny.guides.service import list_articles
from cranny.localization import Locale
from cranny.native_limits import release_freed_memory
from cranny.pests.service import list_pests

YOUNG_COLLECTION_THRESHOLD = 20_000

logger = structlog.get_logger()


@release_freed_memory()
def warm_up_app(app: Flask) -> None:
    with app.app_context():
        try:
            fill_caches()
        except DBAPIError:
            logger.exception("catalogue_unavailable")
    # Otherwise each full collection traverses the modules and the advisor, and stalls all requests.
    gc.collect()
    gc.freeze()
    # At the default of 700, one list response triggers dozens of collections.
    gc.set_threshold(YOUNG_COLLECTION_THRESHOLD)


def fill_caches() -> None:
    """Listing the pests also builds the advisor and loads the products."""
    for locale in get_args(Locale):
        list_articles(locale)
        for is_in_germany in (True, False):
            list_pests(locale, is_in_germany=is_in_germany)
