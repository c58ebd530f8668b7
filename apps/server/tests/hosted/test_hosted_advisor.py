import base64
import json

import pytest

from cranny.hosted.advisor import OpenAICompatibleAdvisor
from cranny.hosted.interface import HostedRefusalError

PEST_NAMES = {"silverfish": "Silverfish", "firebrat": "Firebrat", "bed-bug": "Bed bug"}


def build_completion(content=None, refusal=None, finish_reason="stop"):
    message = {"role": "assistant", "content": content, "refusal": refusal}
    return json.dumps({"choices": [{"finish_reason": finish_reason, "message": message}]})


def build_ranking(*pest_ids):
    return build_completion(json.dumps({"pest_ids": pest_ids}))


def assess_text(mock_api, photos=(), **settings):
    advisor = OpenAICompatibleAdvisor(mock_api.create_settings(**settings))
    return advisor.assess_evidence("silver insects", photos, PEST_NAMES)


def test_likelihoods_follow_the_ranking_and_exclude_no_pest(mock_api):
    mock_api.respond_with(build_ranking("silverfish", "firebrat"))

    likelihoods = assess_text(mock_api).by_pest_id

    assert likelihoods["silverfish"] > likelihoods["firebrat"] > likelihoods["bed-bug"] > 0


def test_unknown_and_repeated_ids_are_ignored(mock_api):
    mock_api.respond_with(build_ranking("silverfish"))
    expected = assess_text(mock_api)
    mock_api.respond_with(build_ranking("dragon", "Silverfish", "silverfish"))

    assert assess_text(mock_api) == expected


def test_unlisted_animal_outweighs_the_catalogue(mock_api):
    mock_api.respond_with(build_ranking("unlisted"))

    likelihoods = assess_text(mock_api)

    assert likelihoods.unlisted > max(likelihoods.by_pest_id.values())


def test_request_asks_for_strict_json_and_disables_storage(mock_api):
    assess_text(mock_api)

    (request,) = mock_api.requests
    assert request.path == "/v1/chat/completions"
    assert request.headers["Authorization"] == "Bearer test-key"
    assert request.json["model"] == "test-advisor"
    assert request.json["store"] is False
    assert request.json["response_format"]["json_schema"]["strict"] is True


def test_request_contains_the_last_three_photos(mock_api):
    assess_text(mock_api, photos=[b"1", b"2", b"3", b"4"])

    parts = mock_api.requests[0].json["messages"][1]["content"]
    urls = [part["image_url"]["url"] for part in parts if part["type"] == "image_url"]
    assert [base64.b64decode(url.split(",")[1]) for url in urls] == [b"2", b"3", b"4"]


@pytest.mark.parametrize(
    "body",
    [build_completion(refusal="I cannot help."), build_completion(finish_reason="content_filter")],
)
def test_refusal_raises(mock_api, body):
    mock_api.respond_with(body)

    with pytest.raises(HostedRefusalError):
        assess_text(mock_api)


@pytest.mark.parametrize("status", [401, 429, 500, 503])
def test_error_status_gives_no_evidence_and_is_not_retried(mock_api, status):
    mock_api.respond_with('{"error": {"message": "failed"}}', status)

    assert assess_text(mock_api) is None
    assert len(mock_api.requests) == 1


@pytest.mark.parametrize(
    "body",
    [
        "<html>gateway</html>",
        "{}",
        '{"choices": []}',
        build_completion(None),
        build_completion("It is a silverfish."),
        build_completion('{"pest_ids": "silverfish"}'),
        build_completion('{"pest_ids": ["silver', finish_reason="length"),
        build_ranking(),
        build_ranking("dragon"),
    ],
)
def test_malformed_or_empty_output_gives_no_evidence(mock_api, body):
    mock_api.respond_with(body)

    assert assess_text(mock_api) is None


def test_endless_response_times_out(mock_api):
    mock_api.respond_with_endless_whitespace()

    assert assess_text(mock_api, timeout_seconds=0.2) is None
