from cranny.system.logs import describe_exception


def test_exception_is_logged_with_its_cause_and_without_its_message():
    try:
        try:
            raise ValueError("text from a user")
        except ValueError as cause:
            raise RuntimeError("text from a user") from cause
    except RuntimeError:
        event = describe_exception(None, "error", {"exc_info": True})

    assert [entry["type"] for entry in event["exceptions"]] == ["RuntimeError", "ValueError"]
    assert "text from a user" not in str(event)
