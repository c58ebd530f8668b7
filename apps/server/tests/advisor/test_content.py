import re
from string import Formatter
from typing import get_args

import pytest

from cranny.advisor.fixed_texts import load_fixed_texts
from cranny.advisor.profile import SpeciesProfile, read_profile
from cranny.advisor.questions import load_question_definitions
from cranny.advisor.scoring import load_feature_weights
from cranny.advisor.signals import Signals
from cranny.advisor.state import Description, Polarity, SizeSubject
from cranny.advisor.traits import load_traits
from cranny.advisor.triage import build_triage_reply
from cranny.advisor.types import Context
from cranny.content_files import CONTENT_DIRECTORY, ContentError

CONTEXT = Context("en", "DE", 7)


def write_profile(content_directory, text):
    (content_directory / "profiles").mkdir()
    (content_directory / "profiles" / "test-pest.yaml").write_text(text)


@pytest.mark.parametrize(
    ("text", "problem"),
    [
        ("typical_traits: [sparkly]", "typical_traits: unknown traits ['sparkly']"),
        ("peak_months: [13]", "peak_months.0"),
    ],
)
def test_invalid_profile_is_rejected_with_file_and_field(tmp_path, text, problem):
    write_profile(tmp_path, text)
    with pytest.raises(ContentError, match=re.escape(f"test-pest.yaml: {problem}")):
        read_profile(tmp_path, "test-pest")


def test_pest_without_files_gets_the_default_profile(tmp_path):
    assert read_profile(tmp_path, "test-pest") == SpeciesProfile()


def test_profile_survives_storage_as_json():
    profile = read_profile(CONTENT_DIRECTORY, "bed-bug")
    assert SpeciesProfile.model_validate(profile.model_dump(mode="json")) == profile


def test_every_pest_has_traits_a_caption_and_examples(species):
    incomplete_ids = [
        sheet.id
        for sheet, profile in species
        if not (
            profile.typical_traits
            and profile.caption
            and profile.examples.en
            and profile.examples.de
        )
    ]
    assert incomplete_ids == []


def test_every_question_plate_exists():
    questions = load_question_definitions().values()
    plate_ids = {option.plate for question in questions for option in question.options.values()}
    assert plate_ids - {None} <= {
        path.stem for path in (CONTENT_DIRECTORY / "plates").glob("*.svg")
    }


@pytest.mark.parametrize("locale", ["en", "de"])
def test_options_of_a_question_have_distinct_texts(advisor, locale):
    for question in advisor.policy.questions.questions.values():
        texts = [option.text.get(locale) for option in question.options.values()]
        assert len(set(texts)) == len(texts)


@pytest.mark.parametrize("locale", ["en", "de"])
def test_no_option_triggers_an_emergency(advisor, locale):
    questions = advisor.policy.questions.questions.values()
    texts = [
        option.text.get(locale) for question in questions for option in question.options.values()
    ]
    replies = {text: build_triage_reply(Signals(text), CONTEXT) for text in texts}
    assert [text for text, reply in replies.items() if reply and reply.is_emergency] == []


def test_translations_use_the_same_placeholders():
    def list_placeholders(template):
        return {name for _, name, _, _ in Formatter().parse(template)} - {None}

    for text in load_fixed_texts().values():
        assert list_placeholders(text.en) == list_placeholders(text.de)


def test_calibration_has_a_weight_for_exactly_the_possible_features(advisor):
    descriptions = [
        Description(
            traits=dict.fromkeys(load_traits(), polarity),
            names={"bed-bug": polarity},
            sizes_mm=dict.fromkeys(get_args(SizeSubject), 5),
        )
        for polarity in get_args(Polarity)
    ]
    features = [advisor.scorer.calculate_features(item, CONTEXT) for item in descriptions]
    assert set().union(*features) == load_feature_weights().keys()
