"""Decides which products a plan recommends and which warnings it carries."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import lru_cache, partial
from typing import get_args

from cranny.accounts.household import Household
from cranny.localization import LocalizedText
from cranny.pests.sheet import PestSheet
from cranny.plans.rules import PLAN_RULES, ProductNoteId, WarningRule
from cranny.shop.models import CHEMICAL_METHODS, NON_LETHAL_METHODS, ProductMethod
from cranny.shop.recommendations import LinkedProduct, ProductRange, list_products_for_pests

MAX_PRODUCT_COUNT = 5
METHOD_ORDER = get_args(ProductMethod)

Exclusion = tuple[LinkedProduct, LocalizedText]
"""A product that the household rules out, and the reason."""
FilterResult = tuple[Sequence[LinkedProduct], Sequence[Exclusion]]


@dataclass(frozen=True)
class Diagnosis:
    sheet: PestSheet
    plausible_alternatives: tuple[PestSheet, ...]
    is_uncertain: bool

    @property
    def candidates(self) -> tuple[PestSheet, ...]:
        return (self.sheet, *self.plausible_alternatives)


@dataclass(frozen=True)
class Selection:
    products: Sequence[LinkedProduct]
    exclusions: Sequence[Exclusion]
    note_id: ProductNoteId | None


def get_product_pest_ids(sheet: PestSheet) -> frozenset[str]:
    """Returns the pests whose products apply to the sheet. A harmless animal gets no products."""
    if sheet.verdict == "harmless":
        return frozenset()
    return frozenset({sheet.id, sheet.adult_id or sheet.id})


def is_lawful_method(method: ProductMethod, sheet: PestSheet) -> bool:
    return not sheet.is_protected or method in NON_LETHAL_METHODS


def is_suitable_method(method: ProductMethod, diagnosis: Diagnosis) -> bool:
    may_scatter = any(sheet.id in PLAN_RULES.scattering_pest_ids for sheet in diagnosis.candidates)
    is_lawful = all(is_lawful_method(method, sheet) for sheet in diagnosis.candidates)
    return is_lawful and not (may_scatter and method in CHEMICAL_METHODS)


def find_exclusion_reason(product: LinkedProduct, household: Household) -> LocalizedText | None:
    if not product.active_substances:
        return None
    substances = ", ".join(product.active_substances).lower()
    for rule in PLAN_RULES.exclusions:
        if getattr(household, rule.household) and rule.substance_pattern.search(substances):
            return rule.reason
    return None


def select_products(
    diagnosis: Diagnosis, product_range: ProductRange, household: Household
) -> Selection:
    """Returns the suitable products, non-chemical methods first."""
    products, exclusions = get_cached_filter(product_range)(
        get_product_pest_ids(diagnosis.sheet),
        frozenset(method for method in METHOD_ORDER if is_suitable_method(method, diagnosis)),
        household,
        allows_biocides=not diagnosis.is_uncertain,
    )
    return Selection(products, exclusions, choose_note(diagnosis, products))


@lru_cache(maxsize=1)
def get_cached_filter(product_range: ProductRange) -> Callable[..., FilterResult]:
    """A common pest has hundreds of products. A cache for each range lets old ranges be freed."""
    return lru_cache(maxsize=1024)(partial(filter_products, product_range))


def filter_products(
    product_range: ProductRange,
    pest_ids: frozenset[str],
    methods: frozenset[ProductMethod],
    household: Household,
    *,
    allows_biocides: bool,
) -> FilterResult:
    suitable = [
        product
        for product in list_products_for_pests(product_range, pest_ids)
        if product.method in methods and (allows_biocides or not product.is_biocide)
    ]
    if any(product.method == "beneficial" for product in suitable):
        # Insecticides and repellent oils harm beneficial insects.
        suitable = [product for product in suitable if product.method not in CHEMICAL_METHODS]
    products = []
    exclusions = []
    for product in sorted(suitable, key=lambda product: METHOD_ORDER.index(product.method)):
        if reason := find_exclusion_reason(product, household):
            exclusions.append((product, reason))
        else:
            products.append(product)
    return limit_products(products), exclusions[:MAX_PRODUCT_COUNT]


def limit_products(products: list[LinkedProduct]) -> list[LinkedProduct]:
    """Shortens the list, keeping one product of each method before a second of any."""
    methods = [product.method for product in products]
    first_indexes = {method: methods.index(method) for method in set(methods)}
    indexes = sorted(range(len(products)), key=lambda index: index - first_indexes[methods[index]])
    return [products[index] for index in sorted(indexes[:MAX_PRODUCT_COUNT])]


def choose_note(diagnosis: Diagnosis, products: Sequence[LinkedProduct]) -> ProductNoteId | None:
    if diagnosis.sheet.verdict == "harmless":
        return "harmless"
    if not products:
        return "none"
    if any(sheet.is_protected for sheet in diagnosis.candidates):
        return "protected"
    return "uncertain" if diagnosis.is_uncertain else None


def select_warnings(
    sheet: PestSheet, products: Sequence[LinkedProduct], household: Household
) -> list[WarningRule]:
    methods = {product.method for product in products}
    return [
        rule
        for rule in PLAN_RULES.warnings
        if (rule.household is None or getattr(household, rule.household))
        and sheet.id not in rule.excluded_pest_ids
        and (
            sheet.verdict in rule.verdicts
            or not rule.hazards.isdisjoint(sheet.hazards)
            or not rule.methods.isdisjoint(methods)
        )
    ]
