"""The text of the mail that carries a one-time code."""

from datetime import timedelta

from cranny.accounts.models import CodePurpose
from cranny.localization import Locale, LocalizedText

SUBJECTS: dict[CodePurpose, LocalizedText] = {
    "sign_in": LocalizedText(en="Your Cranny sign-in code", de="Ihr Anmeldecode für Cranny"),
    "deletion": LocalizedText(
        en="Confirm the deletion of your Cranny account",
        de="Bestätigen Sie die Löschung Ihres Cranny-Kontos",
    ),
    "back_office": LocalizedText(
        en="Your code for the Cranny back office", de="Ihr Code für das Cranny-Backoffice"
    ),
}
INSTRUCTIONS: dict[CodePurpose, LocalizedText] = {
    "sign_in": LocalizedText(
        en="Enter this code in the Cranny app to sign in:",
        de="Geben Sie diesen Code in der Cranny-App ein, um sich anzumelden:",
    ),
    "deletion": LocalizedText(
        en="Enter this code to delete your Cranny account and its data for good:",
        de="Geben Sie diesen Code ein, um Ihr Cranny-Konto und seine Daten endgültig zu löschen:",
    ),
    "back_office": LocalizedText(
        en="Enter this code to sign in to the Cranny back office:",
        de="Geben Sie diesen Code ein, um sich im Cranny-Backoffice anzumelden:",
    ),
}
CLOSING = LocalizedText(
    en="It works once and is valid for {minutes} minutes. Do not share it with anyone. "
    "If you did not ask for it, you can ignore this e-mail.",
    de="Er gilt einmal und für {minutes} Minuten. Geben Sie ihn nicht weiter. "
    "Wenn Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.",
)


def compose_code_mail(
    code: str, purpose: CodePurpose, locale: Locale, lifetime: timedelta
) -> tuple[str, str]:
    """Returns the subject and the body. The subject has no code, since mail servers log it."""
    closing = CLOSING.get(locale).format(minutes=lifetime // timedelta(minutes=1))
    body = f"{INSTRUCTIONS[purpose].get(locale)}\n\n{code}\n\n{closing}\n"
    return SUBJECTS[purpose].get(locale), body
