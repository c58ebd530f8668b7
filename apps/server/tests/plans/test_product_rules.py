from typing import get_args

import pytest

from cranny.accounts.household import Household
from cranny.content_files import CONTENT_DIRECTORY, read_content_file
from cranny.pests.sheet import PestSheet
from cranny.plans.product_rules import Diagnosis, select_products, select_warnings
from cranny.plans.rules import PLAN_RULES
from cranny.shop.models import Product, ProductMethod
from cranny.shop.recommendations import ProductRange


def read_sheet(pest_id):
    return read_content_file(CONTENT_DIRECTORY / f"pests/{pest_id}.yaml", PestSheet)


def create_product(pest_id, method, substance=None):
    substances = [substance] if substance else []
    return Product(
        pest_ids=[pest_id], method=method, is_biocide=bool(substance), active_substances=substances
    )


def select_for_pest(pest_id, products, alternative_id=None, is_uncertain=False, **household):
    alternatives = (read_sheet(alternative_id),) if alternative_id else ()
    diagnosis = Diagnosis(read_sheet(pest_id), alternatives, is_uncertain)
    return select_products(diagnosis, ProductRange(products), Household(**household))


def select_methods(pest_id, methods, **options):
    selection = select_for_pest(
        pest_id, [create_product(pest_id, method) for method in methods], **options
    )
    return [product.method for product in selection.products]


def test_protected_species_gets_only_deterrents_and_exclusion():
    methods = select_methods("stone-marten", get_args(ProductMethod))

    assert methods == ["exclusion", "deterrent", "repellent"]


def test_protected_alternative_removes_lethal_products():
    methods = select_methods("house-mouse", ["snap_trap", "exclusion"], alternative_id="wood-mouse")

    assert methods == ["exclusion"]


def test_harmless_animal_gets_no_products():
    assert select_methods("woodlouse", get_args(ProductMethod)) == []


def test_non_chemical_methods_come_first():
    assert select_methods("silverfish", ["insecticide", "monitoring"]) == [
        "monitoring",
        "insecticide",
    ]


def test_beneficial_insects_are_never_combined_with_repellents():
    assert select_methods("webbing-clothes-moth", ["repellent", "beneficial"]) == ["beneficial"]


def test_possible_pharaoh_ant_rules_out_sprays():
    assert select_methods("black-garden-ant", ["insecticide"], alternative_id="pharaoh-ant") == []


def test_long_list_keeps_every_method():
    assert select_methods("silverfish", ["monitoring"] * 6 + ["trap"])[-2:] == [
        "monitoring",
        "trap",
    ]


def test_larva_gets_the_adults_products():
    product = create_product("indian-meal-moth", "monitoring")

    assert select_for_pest("food-moth-larva", [product]).products == [product]


def test_uncertain_result_gets_no_biocide():
    product = create_product("silverfish", "repellent", "lavender oil")

    assert select_for_pest("silverfish", [product], is_uncertain=True).products == []


@pytest.mark.parametrize(
    ("flag", "substance"),
    [
        ("has_cats", "Permethrin"),
        ("has_cats", "tea tree oil"),
        ("has_aquarium", "pyrethrum extract"),
        ("has_aquarium", "etofenprox"),
    ],
)
def test_household_excludes_a_dangerous_substance(flag, substance):
    product = create_product("silverfish", "insecticide", substance)

    selection = select_for_pest("silverfish", [product], **{flag: True})

    assert (selection.products, selection.exclusions[0][0]) == ([], product)


def test_at_most_five_excluded_products_are_named():
    products = [create_product("silverfish", "insecticide", "permethrin") for _ in range(6)]

    assert len(select_for_pest("silverfish", products, has_cats=True).exclusions) == 5


def test_stinging_insect_always_carries_the_emergency_advice():
    warnings = select_warnings(read_sheet("common-wasp"), [], Household())

    assert [warning.id for warning in warnings] == ["sting-emergency"]


@pytest.mark.parametrize(
    ("pest_id", "expected_ids"), [("bed-bug", ["renting"]), ("scabies-mite", []), ("aphid", [])]
)
def test_landlord_warning_skips_excluded_pests(pest_id, expected_ids):
    warnings = select_warnings(read_sheet(pest_id), [], Household(is_renting=True))

    assert [warning.id for warning in warnings] == expected_ids


def test_plan_rules_refer_only_to_existing_pests():
    pest_ids = PLAN_RULES.scattering_pest_ids.union(
        *(rule.excluded_pest_ids for rule in PLAN_RULES.warnings)
    )

    assert pest_ids <= {path.stem for path in (CONTENT_DIRECTORY / "pests").glob("*.yaml")}
