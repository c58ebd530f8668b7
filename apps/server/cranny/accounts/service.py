from cranny.accounts.models import User
from cranny.accounts.schemas import AccountIn, GuestIn, SessionOut, UserOut
from cranny.accounts.tokens import issue_token
from cranny.database import db


def create_guest(guest: GuestIn) -> SessionOut:
    user = User(locale=guest.locale, country=guest.country)
    db.session.add(user)
    db.session.flush()
    token = issue_token(user)
    db.session.commit()
    return SessionOut(token=token, user=UserOut.model_validate(user))


def update_account(user: User, changes: AccountIn) -> None:
    for field_name, value in changes:
        if value is not None:
            setattr(user, field_name, value)
    user.display_name = user.display_name or None
    db.session.commit()
