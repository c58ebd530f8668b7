"""Shows the API's JSON errors as pages, for requests that a browser makes to the back office."""

from flask import Response, render_template

DEFAULT_MESSAGE = "Something went wrong. Go back and try again."
MESSAGES = {
    404: "This page does not exist.",
    413: "The form is too large. Go back and choose a smaller file.",
    429: "There were too many attempts. Try again later.",
    503: "The back office is unavailable. Try again in a minute.",
}


def render_error_page(response: Response) -> None:
    message = MESSAGES.get(response.status_code, DEFAULT_MESSAGE)
    response.set_data(render_template("back_office/error.html", locale="en", message=message))
    response.mimetype = "text/html"
