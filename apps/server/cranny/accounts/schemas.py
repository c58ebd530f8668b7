from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from cranny.accounts.household import Household
from cranny.localization import Locale
from cranny.schemas import ApiModel, CountryCode, UserText
from cranny.shop.addresses import EmailAddress


def normalize_input(value: object) -> object:
    """Removes the capitals and spaces that keyboards and pasting add."""
    return "".join(value.split()).lower() if isinstance(value, str) else value


AccountEmail = Annotated[EmailAddress, BeforeValidator(normalize_input)]
Code = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_input)]


class GuestIn(ApiModel):
    locale: Locale = "en"
    country: CountryCode = "DE"


class CodeRequestIn(ApiModel):
    email: AccountEmail
    locale: Locale = "en"


class VerificationIn(GuestIn):
    """`locale` and `country` apply only when the sign-in creates the account."""

    email: AccountEmail
    code: Code


class MergeIn(ApiModel):
    guest_token: str = Field(pattern=r"^[!-~]+$", max_length=1000)


class AccountIn(ApiModel):
    """Fields that are absent or null keep their value. An empty `displayName` clears it."""

    display_name: UserText | None = Field(default=None, max_length=100)
    locale: Locale | None = None
    country: CountryCode | None = None
    has_hosted_consent: bool | None = None
    household: Household | None = None


class UserOut(ApiModel):
    id: UUID
    is_guest: bool
    email: str | None
    display_name: str | None
    locale: Locale
    country: str
    has_hosted_consent: bool
    household: Household | None
    created_at: datetime


class SessionOut(ApiModel):
    token: str
    user: UserOut
