from dev.senders import find_code

EDITOR_EMAIL = "editor@example.com"


def find_main_form(page):
    return page.forms[max(index for index in page.forms if isinstance(index, int))]


def open_form(browser, path, **values):
    """Returns the page's main form, filled in. `name__en` stands for the field `name-en`."""
    form = find_main_form(browser.get(path))
    for name, value in values.items():
        form[name.replace("__", "-")] = value
    return form


def submit_form(browser, path, status=302, **values):
    return open_form(browser, path, **values).submit(status=status)


def sign_in_editor(browser, sent_mail):
    submit_form(browser, "/admin/sign-in", email=EDITOR_EMAIL)
    submit_form(browser, "/admin/sign-in/code", code=find_code(sent_mail[-1].body))
