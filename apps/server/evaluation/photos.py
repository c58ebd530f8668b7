"""Measures photo identification, by the classifier alone and through the advisor.

Usage: python -m evaluation.photos VALIDATION_DIRECTORY --model-directory DIRECTORY
"""

import csv
import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import click
from tqdm import tqdm

from cranny.advisor.engine import Advisor
from cranny.advisor.profile import read_profile
from cranny.advisor.state import ConversationState
from cranny.advisor.types import Context, IdentificationReply, Turn
from cranny.content_files import CONTENT_DIRECTORY, read_content_file
from cranny.pests.sheet import PestSheet
from cranny.vision.backbone import Backbone
from cranny.vision.classifier import OnnxPhotoClassifier
from cranny.vision.evidence import PhotoScores, build_evidence
from cranny.vision.groups import load_photo_groups
from cranny.vision.head import load_head
from training.options import EXISTING_DIRECTORY, model_directory_option

HALVES = ("tuning", "held-out")
MONTH = 7


@dataclass(frozen=True)
class Case:
    path: Path
    label: str
    """A group of the photo head, or `other_animal`."""
    is_phone_photo: bool


@dataclass(frozen=True)
class Result:
    """Both rankings are empty when the classifier finds no animal."""

    case: Case
    ranked_groups: list[str]
    ranked_pest_ids: list[str]
    identification: IdentificationReply | None


def read_cases(directory: Path, half: str | None) -> list[Case]:
    with (directory / "sources.csv").open(encoding="utf-8", newline="") as file:
        return [
            Case(directory / row["file"], row["class"], row["is_phone_photo"] == "True")
            for row in csv.DictReader(file)
            if half in (None, HALVES[hashlib.sha256(row["file"].encode()).digest()[0] % 2])
        ]


def load_advisor() -> Advisor:
    sheets = [
        read_content_file(path, PestSheet)
        for path in sorted((CONTENT_DIRECTORY / "pests").glob("*.yaml"))
    ]
    return Advisor([(sheet, read_profile(CONTENT_DIRECTORY, sheet.id)) for sheet in sheets])


def run_case(case: Case, scores: PhotoScores, advisor: Advisor, context: Context) -> Result:
    """Sends the photo as the first message of a conversation, without text."""
    groups = load_photo_groups()
    evidence = build_evidence([scores], groups)
    state, replies = advisor.respond_to_turn(ConversationState(), Turn("", evidence), context)
    identification = next(
        (reply for reply in replies if isinstance(reply, IdentificationReply)), None
    )
    if evidence.status != "animal":
        return Result(case, [], [], identification)
    animal_groups = [name for name, group in groups.items() if group.shows_animal]
    belief = advisor.policy.calculate_belief(state, context)
    return Result(
        case,
        sorted(animal_groups, key=lambda name: -scores.by_group[name]),
        [belief.catalogue.hypotheses[index].id for index in belief.ranking],
        identification,
    )


def contains_expected_pest(pest_ids: Sequence[str], case: Case) -> bool:
    group = load_photo_groups().get(case.label)
    classes = group.classes.values() if group else []
    return any(pest_id in class_pest_ids for pest_id in pest_ids for class_pest_ids in classes)


def collect_metrics(results: Sequence[Result]) -> dict[str, list[bool]]:
    """Return each metric's outcomes, one for each photo that the metric covers."""
    pest_results = [
        result for result in results if result.case.label not in ("no_animal", "other_animal")
    ]
    metrics = {}
    for source, is_phone_photo in (("Phone", True), ("Web", False)):
        subset = [result for result in pest_results if result.case.is_phone_photo == is_phone_photo]
        for rank in (1, 3):
            metrics[f"{source}: classifier, group in top {rank}"] = [
                result.case.label in result.ranked_groups[:rank] for result in subset
            ]
            metrics[f"{source}: advisor, a pest of the group in top {rank}"] = [
                contains_expected_pest(result.ranked_pest_ids[:rank], result.case)
                for result in subset
            ]
    metrics["Bed bug in the advisor's top 3"] = [
        "bed-bug" in result.ranked_pest_ids[:3]
        for result in results
        if result.case.label == "bed_bug"
    ]
    for band in ("high", "medium"):
        metrics[f"{band.capitalize()} results in the right group"] = [
            contains_expected_pest([result.identification.pest_id], result.case)
            for result in results
            if result.identification and result.identification.band == band
        ]
    metrics["Pest photos taken for no animal"] = [
        not result.ranked_groups for result in pest_results
    ]
    pest_free_results = [result for result in results if result.case.label == "no_animal"]
    metrics["Pest-free photos taken for no animal"] = [
        not result.ranked_groups for result in pest_free_results
    ]
    metrics["Pest-free photos without identification"] = [
        result.identification is None for result in pest_free_results
    ]
    metrics["Other animals without identification"] = [
        result.identification is None for result in results if result.case.label == "other_animal"
    ]
    return metrics


def print_metrics(results: Sequence[Result]) -> None:
    for name, outcomes in collect_metrics(results).items():
        share = f"{sum(outcomes) / len(outcomes):.0%}" if outcomes else "-"
        click.echo(f"{name:50} {share:>4}  {sum(outcomes)}/{len(outcomes)}")


@click.command()
@click.argument("directory", type=EXISTING_DIRECTORY)
@model_directory_option
@click.option("--half", type=click.Choice(HALVES), help="Split by the file name's SHA-256.")
@click.option("--country", default="DE", show_default=True, help="Sets the advisor's prior.")
def evaluate_photos(directory: Path, model_directory: Path, half: str | None, country: str) -> None:
    """Evaluate the photos that DIRECTORY/sources.csv lists."""
    classifier = OnnxPhotoClassifier(Backbone(model_directory), load_head())
    advisor = load_advisor()
    context = Context("en", country, MONTH)
    print_metrics(
        [
            run_case(case, classifier.score_photo(case.path.read_bytes()), advisor, context)
            for case in tqdm(read_cases(directory, half), unit="photo", disable=None)
        ]
    )


if __name__ == "__main__":
    evaluate_photos()
