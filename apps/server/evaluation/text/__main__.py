"""Prints the advisor's accuracy on labelled descriptions beside a BM25 baseline."""

import argparse
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from statistics import mean

from cranny.advisor.engine import Advisor
from cranny.advisor.types import Context
from evaluation.text.baseline import SheetSearch
from evaluation.text.cases import Case, read_cases, read_species
from evaluation.text.conversation import Transcript, play_conversation
from evaluation.text.simulation import simulate_users


@dataclass(frozen=True)
class ScoredCase:
    case: Case
    accepted_ids: set[str]
    transcript: Transcript
    baseline_ids: list[str]

    def is_advisor_correct(self, rank: int) -> bool:
        return not self.accepted_ids.isdisjoint(self.transcript.ranked_pest_ids[:rank])

    def is_baseline_correct(self, rank: int) -> bool:
        return not self.accepted_ids.isdisjoint(self.baseline_ids[:rank])

    @property
    def has_immediate_plan(self) -> bool:
        return self.transcript.result is not None and self.transcript.question_count == 0


def score_case(advisor: Advisor, search: SheetSearch, case: Case, context: Context) -> ScoredCase:
    """The user answers "Not sure" to every question, so the text alone decides."""
    hypotheses = advisor.scorer.catalogue.hypotheses
    return ScoredCase(
        case=case,
        accepted_ids={
            item.id for item in hypotheses if item.sheet and case.accepts_hypothesis(item)
        },
        transcript=play_conversation(advisor, case.text, context, lambda _: -1),
        baseline_ids=search.rank_pests(case.text, case.locale),
    )


def format_share(flags: Sequence[bool]) -> str:
    return f"{sum(flags)}/{len(flags)} ({sum(flags) / len(flags):.0%})" if flags else "no cases"


def print_row(measure: str, advisor_figure: str, baseline_figure: str = "") -> None:
    print(f"{measure:<58}{advisor_figure:<18}{baseline_figure}".rstrip())


def print_naming(scored: Sequence[ScoredCase]) -> None:
    nameable = [item for item in scored if item.case.text_sufficient and item.accepted_ids]
    for origin in sorted({item.case.origin for item in nameable}):
        items = [item for item in nameable if item.case.origin == origin]
        for rank in (1, 3):
            print_row(
                f"{origin.capitalize()} cases with enough text, top-{rank}",
                format_share([item.is_advisor_correct(rank) for item in items]),
                format_share([item.is_baseline_correct(rank) for item in items]),
            )
    print_row(
        "Top-1 errors",
        str(sum(not item.is_advisor_correct(1) for item in nameable)),
        str(sum(not item.is_baseline_correct(1) for item in nameable)),
    )


def print_calibration(scored: Sequence[ScoredCase]) -> None:
    for band in ("high", "medium", "low"):
        items = [
            item
            for item in scored
            if item.transcript.result and item.transcript.result.band == band
        ]
        confidences = [
            item.transcript.result.confidence for item in items if item.transcript.result
        ]
        claim = f" (mean confidence {mean(confidences):.0%})" if confidences else ""
        print_row(
            f"{band.capitalize()} results that are right{claim}",
            format_share([item.is_advisor_correct(1) for item in items]),
        )
    groups = {
        "Enough text": [item for item in scored if item.case.text_sufficient and item.accepted_ids],
        "Too little text": [
            item for item in scored if not item.case.text_sufficient and item.accepted_ids
        ],
        "Animal outside the catalogue": [
            item for item in scored if item.case.expected_taxa and not item.accepted_ids
        ],
        "Vague or off-topic": [item for item in scored if not item.case.expected_taxa],
    }
    for name, items in groups.items():
        print_row(
            f"{name}: plan at once", format_share([item.has_immediate_plan for item in items])
        )


def print_simulation(advisor: Advisor, month: int) -> None:
    for country in ("DE", "US"):
        for has_opening_trait, opening in ((True, "one trait"), (False, "no trait")):
            result = simulate_users(
                advisor, Context("en", country, month), has_opening_trait=has_opening_trait
            )
            print_row(
                f"Simulated user, {country}, {opening}: right",
                f"{result.accuracy:.0%} after {result.mean_question_count:.1f} questions",
            )


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m evaluation.text", description=__doc__)
    parser.add_argument("paths", nargs="+", type=Path, help="JSON Lines files of labelled cases")
    parser.add_argument("--country", help="replaces the country of every case")
    parser.add_argument("--month", type=int, choices=range(1, 13), default=6)
    parser.add_argument("--skip-simulation", action="store_true")
    arguments = parser.parse_args()

    species = read_species()
    advisor, search = Advisor(species), SheetSearch(species)
    scored = [
        score_case(advisor, search, case, case.get_context(arguments.month, arguments.country))
        for case in read_cases(arguments.paths)
    ]
    print_row(f"{len(scored)} cases, {len(species)} pests", "Advisor", "BM25")
    print_naming(scored)
    print_calibration(scored)
    if not arguments.skip_simulation:
        print_simulation(advisor, arguments.month)


if __name__ == "__main__":
    main()
