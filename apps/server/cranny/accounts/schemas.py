from datetime import datetime
from uuid import UUID

from pydantic import Field

from cranny.accounts.household import Household
from cranny.localization import Locale
from cranny.schemas import ApiModel, CountryCode, UserText


class GuestIn(ApiModel):
    locale: Locale = "en"
    country: CountryCode = "DE"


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
