import pytest

from cranny.advisor.hypotheses import Hypothesis
from cranny.advisor.profile import SpeciesProfile
from evaluation.text.__main__ import score_case
from evaluation.text.baseline import SheetSearch
from evaluation.text.cases import CASES_DIRECTORY, Case, read_cases


@pytest.fixture(scope="module")
def scored_cases(advisor, species):
    search = SheetSearch(species)
    cases = read_cases([CASES_DIRECTORY / "tuning.jsonl"])
    return [score_case(advisor, search, case, case.get_context(month=6)) for case in cases]


@pytest.mark.parametrize(
    ("taxon", "is_accepted"),
    [("Lepisma saccharinum", True), ("Lepisma", True), ("Lepisma chlorosoma", False)],
)
def test_case_accepts_its_species_or_genus(sheets, taxon, is_accepted):
    case = Case(id="1", text="", locale="en", expected_taxa=[taxon], text_sufficient=True)
    silverfish = Hypothesis("silverfish", "pest", SpeciesProfile(), sheets["silverfish"])
    assert case.accepts_hypothesis(silverfish) == is_accepted


def test_tuning_cases_keep_their_accuracy(scored_cases):
    flags = [
        item.is_advisor_correct(1)
        for item in scored_cases
        if item.case.text_sufficient and item.accepted_ids
    ]
    assert sum(flags) / len(flags) >= 0.85


def test_no_vague_or_off_topic_tuning_case_gets_a_plan_at_once(scored_cases):
    vague_cases = [item for item in scored_cases if not item.case.expected_taxa]
    assert [item.case.text for item in vague_cases if item.has_immediate_plan] == []
