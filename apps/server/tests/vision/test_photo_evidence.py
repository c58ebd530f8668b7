import pytest

from cranny.content_files import CONTENT_DIRECTORY
from cranny.vision.evidence import MIN_LIKELIHOOD, PhotoScores, build_evidence
from cranny.vision.groups import list_class_names, load_photo_groups
from cranny.vision.head import load_head

GROUPS = load_photo_groups()
CLASS_NAMES = list_class_names(GROUPS)
CERTAIN_SCORE = 50


def build_scores(by_group, by_class=None):
    return PhotoScores(
        dict.fromkeys(GROUPS, 0) | by_group, dict.fromkeys(CLASS_NAMES, 0) | (by_class or {})
    )


def calculate_likelihoods(*photo_scores):
    return build_evidence(photo_scores, GROUPS).likelihoods


def test_head_was_trained_on_the_current_groups_and_classes():
    head = load_head()

    assert (head.groups.names, head.classes.names) == (list(GROUPS), CLASS_NAMES)


def test_groups_name_only_catalogue_pests():
    sheet_ids = {path.stem for path in (CONTENT_DIRECTORY / "pests").glob("*.yaml")}

    assert calculate_likelihoods(build_scores({"ant": 9})).by_pest_id.keys() <= sheet_ids


def test_pests_of_one_class_are_equally_likely():
    likelihoods = calculate_likelihoods(build_scores({"ant": 9})).by_pest_id

    assert likelihoods["pharaoh-ant"] == likelihoods["wood-ant"] > likelihoods["bed-bug"]


def test_certain_photo_rules_out_no_pest():
    likelihoods = calculate_likelihoods(build_scores({"tick": CERTAIN_SCORE}))

    assert min(likelihoods.by_pest_id.values()) == MIN_LIKELIHOOD


def test_certain_class_keeps_its_protected_look_alike_plausible():
    scores = build_scores({"wasp": CERTAIN_SCORE}, {"wasp": CERTAIN_SCORE})

    likelihoods = calculate_likelihoods(scores).by_pest_id

    assert 1 < likelihoods["common-wasp"] / likelihoods["european-hornet"] < 20


def test_animal_outside_the_catalogue_favours_unlisted():
    likelihoods = calculate_likelihoods(build_scores({"snake": CERTAIN_SCORE}))

    assert likelihoods.unlisted > max(likelihoods.by_pest_id.values())


@pytest.mark.parametrize("group_name", ["no_animal", "trace", "empty_surface"])
def test_photo_without_an_animal_gives_no_likelihoods(group_name):
    evidence = build_evidence([build_scores({group_name: CERTAIN_SCORE})], GROUPS)

    assert (evidence.status, evidence.likelihoods) == ("no_animal", None)


def test_photo_without_an_animal_does_not_weaken_the_others():
    moth, room = build_scores({"moth": 5}), build_scores({"no_animal": CERTAIN_SCORE})

    assert calculate_likelihoods(moth, room) == calculate_likelihoods(moth)


def test_doubt_about_an_animal_weakens_the_evidence():
    clear_tick = build_scores({"tick": CERTAIN_SCORE})
    doubtful_tick = build_scores({"tick": CERTAIN_SCORE, "trace": CERTAIN_SCORE - 2})

    clear, doubtful = (
        calculate_likelihoods(scores).by_pest_id for scores in (clear_tick, doubtful_tick)
    )

    assert doubtful["castor-bean-tick"] == clear["castor-bean-tick"]
    assert doubtful["silverfish"] > clear["silverfish"]


def test_second_photo_adds_less_than_independent_evidence():
    moth = build_scores({"moth": 3})

    after_one = calculate_likelihoods(moth).by_pest_id["silverfish"]
    after_two = calculate_likelihoods(moth, moth).by_pest_id["silverfish"]

    assert after_one**2 < after_two < after_one
