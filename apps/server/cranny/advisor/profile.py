"""What the advisor knows about a species beyond its sheet."""

from pathlib import Path
from typing import Annotated

from pydantic import Field, PositiveFloat

from cranny.advisor.traits import SizeRange, check_trait_ids
from cranny.content_files import ContentModel, read_content_file
from cranny.localization import LocalizedTerms, LocalizedText


class RegionalPrior(ContentModel):
    """Estimated enquiries per 1,000 in each region."""

    europe: PositiveFloat = 2
    north_america: PositiveFloat = 2


class SpeciesProfile(ContentModel):
    prior: RegionalPrior = RegionalPrior()
    peak_months: list[Annotated[int, Field(ge=1, le=12)]] = Field(
        default=[], description="Empty for a species that is found all year."
    )
    names: LocalizedTerms = Field(
        default=LocalizedTerms(), description="Colloquial names in addition to the sheet's."
    )
    caption: LocalizedText | None = Field(
        default=None, description="The text under its plate in a picture question."
    )
    typical_traits: list[str] = []
    possible_traits: list[str] = []
    body_size_mm: SizeRange | None = Field(
        default=None, description="Replaces the sheet's range, to include young animals or legs."
    )
    hole_size_mm: SizeRange | None = None
    dropping_size_mm: SizeRange | None = None
    is_costly_to_miss: bool = Field(
        default=False, description="A photo alone never rules it out. Implied when protected."
    )
    examples: LocalizedTerms = Field(default=LocalizedTerms(), description="Lay descriptions.")


def check_profile_traits(profile: SpeciesProfile, location: str) -> None:
    check_trait_ids(profile.typical_traits, f"{location}: typical_traits")
    check_trait_ids(profile.possible_traits, f"{location}: possible_traits")


def read_profile(content_directory: Path, pest_id: str) -> SpeciesProfile:
    """Combines `profiles/<pest_id>.yaml` and `examples/<pest_id>.yaml`. Both are optional."""
    profile_path = content_directory / "profiles" / f"{pest_id}.yaml"
    examples_path = content_directory / "examples" / f"{pest_id}.yaml"
    profile = SpeciesProfile()
    if profile_path.exists():
        profile = read_content_file(profile_path, SpeciesProfile)
        check_profile_traits(profile, str(profile_path))
    if examples_path.exists():
        examples = read_content_file(examples_path, LocalizedTerms)
        profile = profile.model_copy(update={"examples": examples})
    return profile
