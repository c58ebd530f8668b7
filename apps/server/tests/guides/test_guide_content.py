"""Checks on the guides in `content/guides`."""

import re

import pytest

from cranny.content_files import CONTENT_DIRECTORY

GUIDE_DIRECTORIES = sorted(path.parent for path in CONTENT_DIRECTORY.glob("guides/*/guide.yaml"))

pytestmark = pytest.mark.parametrize("directory", GUIDE_DIRECTORIES, ids=lambda path: path.name)


def find_in_body(directory, locale, pattern):
    return set(re.findall(pattern, (directory / f"{locale}.md").read_text(encoding="utf-8")))


def test_languages_have_the_same_links_and_plates(directory):
    pattern = r"\]\(([^)]+)\)"

    assert find_in_body(directory, "en", pattern) == find_in_body(directory, "de", pattern)


def test_languages_give_the_same_temperatures(directory):
    pattern = r"(−?\d+)[ -]°C"

    assert find_in_body(directory, "en", pattern) == find_in_body(directory, "de", pattern)
