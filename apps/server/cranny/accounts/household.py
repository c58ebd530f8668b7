from pydantic import ConfigDict

from cranny.schemas import ApiModel


class Household(ApiModel):
    """Who lives in the home. It decides a plan's warnings and which products are left out."""

    model_config = ConfigDict(frozen=True)

    has_cats: bool = False
    has_dogs: bool = False
    has_aquarium: bool = False
    has_small_children: bool = False
    has_sting_allergy: bool = False
    is_renting: bool = False
