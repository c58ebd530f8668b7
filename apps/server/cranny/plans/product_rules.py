"""Decides which products a plan recommends and which warnings it carries."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import get_args

from cranny.accounts.household import Household
from cranny.localization import LocalizedText
from cranny.pests.sheet import PestSheet
from cranny.plans.rules import PLAN_RULES, ProductNoteId, WarningRule
from cranny.shop.models import CHEMICAL_METHODS, NON_LETHAL_METHODS, ProductMethod
from cranny.shop.recommendations import LinkedProduct

MAX_PRODUCT_COUNT = 5
METHOD_ORDER = get_args(ProductMethod)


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
    products: list[LinkedProduct]
    exclusions: list[tuple[LinkedProduct, LocalizedText]]
    """Products that the household rules out, each with the reason."""
    note_id: ProductNoteId | None


def is_product_for_pest(product: LinkedProduct, sheet: PestSheet) -> bool:
    is_linked = sheet.id in product.pest_ids or sheet.adult_id in product.pest_ids
    return is_linked and sheet.verdict != "harmless"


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
    diagnosis: Diagnosis, available_products: Sequence[LinkedProduct], household: Household
) -> Selection:
    """Returns the suitable products, non-chemical methods first."""
    methods = {method for method in METHOD_ORDER if is_suitable_method(method, diagnosis)}
    suitable = [
        product
        for product in available_products
        if product.method in methods
        and is_product_for_pest(product, diagnosis.sheet)
        and not (diagnosis.is_uncertain and product.is_biocide)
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
    note_id = choose_note(diagnosis, products)
    return Selection(limit_products(products), exclusions[:MAX_PRODUCT_COUNT], note_id)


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
        and (
            sheet.verdict in rule.verdicts
            or not rule.hazards.isdisjoint(sheet.hazards)
            or not rule.methods.isdisjoint(methods)
        )
    ]
