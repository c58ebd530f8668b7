"""The advisor's tests use the real content and no database."""

import pytest

from cranny.advisor.engine import Advisor
from evaluation.text.cases import read_species
from tests.advisor.chat import Chat


@pytest.fixture(scope="session")
def species():
    return read_species()


@pytest.fixture(scope="session")
def sheets(species):
    return {sheet.id: sheet for sheet, _ in species}


@pytest.fixture(scope="session")
def advisor(species):
    return Advisor(species)


@pytest.fixture
def chat(advisor):
    return Chat(advisor)


@pytest.fixture
def german_chat(advisor):
    return Chat(advisor, locale="de")


@pytest.fixture
def describe_text(advisor):
    return lambda text: advisor.scorer.describe_text(text, "en")
