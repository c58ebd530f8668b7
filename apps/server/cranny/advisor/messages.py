"""The advisor's fixed texts, in `content/advisor/messages.yaml`."""

from collections.abc import Mapping
from functools import cache

from pydantic import RootModel

from cranny.advisor.traits import ADVISOR_DIRECTORY
from cranny.content_files import read_content_file
from cranny.localization import Locale, LocalizedText


class MessageFile(RootModel[dict[str, LocalizedText]]):
    pass


@cache
def load_messages() -> Mapping[str, LocalizedText]:
    return read_content_file(ADVISOR_DIRECTORY / "messages.yaml", MessageFile).root


def format_message(message_id: str, locale: Locale, **values: object) -> str:
    return load_messages()[message_id].get(locale).format(**values)
