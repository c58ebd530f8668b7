"""The text of the account deletion page."""

from cranny.errors import ErrorCode
from cranny.localization import LocalizedText

PAGE_TEXTS = {
    "title": LocalizedText(en="Delete your account", de="Konto löschen"),
    "scope": LocalizedText(
        en="This deletes your conversations, photos, plans, addresses and appointments for good.",
        de="Ihre Unterhaltungen, Fotos, Pläne, Adressen und Termine werden endgültig gelöscht.",
    ),
    "retention": LocalizedText(
        en="Orders are kept without your name. An order that is on its way keeps its address "
        "until it arrives. By law we keep order confirmations in a restricted archive.",
        de="Bestellungen bleiben ohne Ihren Namen gespeichert. Eine laufende Bestellung behält "
        "ihre Adresse bis zur Zustellung. Bestellbestätigungen müssen wir laut Gesetz in einem "
        "geschützten Archiv aufbewahren.",
    ),
    "guests": LocalizedText(
        en="Never signed in? Then delete your data in the app, under Account.",
        de="Sie haben sich nie angemeldet? Dann löschen Sie Ihre Daten in der App unter „Konto“.",
    ),
    "email": LocalizedText(en="E-mail address", de="E-Mail-Adresse"),
    "send_code": LocalizedText(en="Send me a code", de="Code anfordern"),
    "code_sent": LocalizedText(en="We have sent a code to", de="Wir haben einen Code gesendet an"),
    "code": LocalizedText(en="Six-digit code", de="Sechsstelliger Code"),
    "confirm": LocalizedText(
        en="Delete my account and data", de="Mein Konto und meine Daten löschen"
    ),
    "restart": LocalizedText(en="Ask for a new code", de="Neuen Code anfordern"),
    "done_title": LocalizedText(en="Your account is deleted", de="Ihr Konto ist gelöscht"),
    "done": LocalizedText(
        en="Cranny no longer has an account with this e-mail address.",
        de="Bei Cranny gibt es kein Konto mehr mit dieser E-Mail-Adresse.",
    ),
}

ERROR_TEXTS = {
    ErrorCode.VALIDATION_FAILED: LocalizedText(
        en="Please enter a valid e-mail address.", de="Bitte geben Sie eine gültige Adresse ein."
    ),
    ErrorCode.TOO_MANY_CODES: LocalizedText(
        en="Too many codes have been sent to this address. Please try again later.",
        de="An diese Adresse wurden zu viele Codes gesendet. Bitte versuchen Sie es später erneut.",
    ),
    ErrorCode.RATE_LIMITED: LocalizedText(
        en="Too many attempts. Please try again later.",
        de="Zu viele Versuche. Bitte versuchen Sie es später erneut.",
    ),
    ErrorCode.INVALID_CODE: LocalizedText(
        en="That code isn’t right. Please check the latest e-mail.",
        de="Dieser Code stimmt nicht. Bitte sehen Sie in der neuesten E-Mail nach.",
    ),
    ErrorCode.EXPIRED_CODE: LocalizedText(
        en="That code has expired. Please ask for a new one.",
        de="Dieser Code ist abgelaufen. Bitte fordern Sie einen neuen an.",
    ),
    ErrorCode.TOO_MANY_ATTEMPTS: LocalizedText(
        en="Too many wrong attempts. Please ask for a new code.",
        de="Zu viele Fehlversuche. Bitte fordern Sie einen neuen Code an.",
    ),
}
