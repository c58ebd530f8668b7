"""The advisor's fixed texts, in `content/advisor/texts.yaml`."""

from collections.abc import Mapping
from functools import cache

from pydantic import RootModel

from cranny.advisor.traits import ADVISOR_DIRECTORY
from cranny.content_files import read_content_file
from cranny.localization import Locale, LocalizedText


class FixedTextFile(RootModel[dict[str, LocalizedText]]):
    pass


@cache
def load_fixed_texts() -> Mapping[str, LocalizedText]:
    return read_content_file(ADVISOR_DIRECTORY / "texts.yaml", FixedTextFile).root


def format_text(text_id: str, locale: Locale, **values: object) -> str:
    return load_fixed_texts()[text_id].get(locale).format(**values)
