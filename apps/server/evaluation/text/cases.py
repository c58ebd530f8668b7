"""Labelled descriptions, one JSON object per line, and the content that they are scored on."""

from collections.abc import Iterable, Sequence
from pathlib import Path

from pydantic import BaseModel

from cranny.advisor.hypotheses import Hypothesis, Species
from cranny.advisor.profile import read_profile
from cranny.advisor.types import Context
from cranny.content_files import CONTENT_DIRECTORY, read_content_file
from cranny.localization import Locale
from cranny.pests.sheet import PestSheet

CASES_DIRECTORY = Path(__file__).parent.parent / "cases"


class Case(BaseModel):
    id: str
    text: str
    locale: Locale
    country: str = "DE"
    expected_taxa: list[str]
    """The accepted species, genera or families. Empty for vague or off-topic text."""
    text_sufficient: bool
    source_url: str | None = None
    is_off_topic: bool = False

    @property
    def origin(self) -> str:
        return "public" if self.source_url else "authored"

    def get_context(self, month: int, country: str | None = None) -> Context:
        return Context(self.locale, country or self.country, month)

    def accepts_hypothesis(self, hypothesis: Hypothesis) -> bool:
        """A genus accepts each of its species, in either direction."""
        described = hypothesis.sheet or hypothesis.unlisted
        return any(
            expected == taxon or expected == taxon.split()[0] or taxon == expected.split()[0]
            for expected in self.expected_taxa
            for taxon in (described.taxa if described else [])
        )


def read_cases(paths: Iterable[Path]) -> list[Case]:
    lines = (line for path in paths for line in path.read_text(encoding="utf-8").splitlines())
    return [Case.model_validate_json(line) for line in lines if line.strip()]


def read_species() -> Sequence[Species]:
    return [
        (read_content_file(path, PestSheet), read_profile(CONTENT_DIRECTORY, path.stem))
        for path in sorted((CONTENT_DIRECTORY / "pests").glob("*.yaml"))
    ]
