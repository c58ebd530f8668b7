"""The photo head's groups and classes, and the pests that belong to them."""

from collections.abc import Mapping
from functools import cache

from pydantic import NonNegativeFloat, RootModel

from cranny.content_files import CONTENT_DIRECTORY, ContentModel, Slug, read_content_file

GROUPS_PATH = CONTENT_DIRECTORY / "vision" / "groups.yaml"


class PhotoGroup(ContentModel):
    classes: dict[str, list[Slug]]
    unlisted_weight: NonNegativeFloat = 0
    shows_animal: bool = True


@cache
def load_photo_groups() -> dict[str, PhotoGroup]:
    return read_content_file(GROUPS_PATH, RootModel[dict[str, PhotoGroup]]).root


def list_class_names(groups: Mapping[str, PhotoGroup]) -> list[str]:
    return [name for group in groups.values() for name in group.classes]
