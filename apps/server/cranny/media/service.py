"""Stores, reads and deletes users' private photos."""

from collections.abc import Collection
from datetime import timedelta
from threading import Lock
from uuid import UUID, uuid4

import structlog
from sqlalchemy import or_, select, update

from cranny.accounts.models import User
from cranny.accounts.tokens import renew_user_lock
from cranny.database import db, get_utc_now
from cranny.errors import ApiError, ErrorCode, NotFoundError
from cranny.media.images import normalize_photo
from cranny.media.models import Media
from cranny.native_limits import release_freed_memory
from cranny.services import get_services

URL_PREFIX = "/media/"
URL_PATTERN = rf"^{URL_PREFIX}[0-9a-f]{{8}}(-[0-9a-f]{{4}}){{3}}-[0-9a-f]{{12}}$"
UNATTACHED_LIFETIME = timedelta(days=30)

logger = structlog.get_logger()
# A decoded upload can take hundreds of megabytes, so a process decodes one at a time.
decoding_lock = Lock()


def get_media_url(media_id: UUID) -> str:
    return f"{URL_PREFIX}{media_id}"


def parse_media_url(url: str) -> UUID:
    return UUID(url.removeprefix(URL_PREFIX))


def get_storage_key(media_id: UUID) -> str:
    return f"{media_id}.jpg"


def report_storage_outage(error: OSError) -> ApiError:
    """Logs `error`, which can name paths and buckets, and returns the error for the client."""
    logger.error("media_storage_unavailable", reason=str(error))
    message = "The media store is unavailable. Repeat the request."
    return ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message)


def upload_photo(user: User, content: bytes) -> str:
    with decoding_lock, release_freed_memory():
        photo = normalize_photo(content)
    media = Media(id=uuid4(), user_id=user.id)
    # The row is committed first, so a crash cannot leave a file that no deletion would find.
    db.session.add(media)
    db.session.commit()
    # The lock makes an account deletion wait for the file, which it would otherwise miss.
    renew_user_lock(user)
    try:
        get_services().media_storage.save_file(get_storage_key(media.id), photo)
    except OSError as error:
        raise report_storage_outage(error) from error
    db.session.commit()
    return get_media_url(media.id)


def load_photo(media_id: UUID) -> bytes:
    """Reads a photo whose ownership the caller has checked."""
    try:
        return get_services().media_storage.load_file(get_storage_key(media_id))
    except FileNotFoundError as error:
        raise NotFoundError("media", media_id) from error
    except OSError as error:
        raise report_storage_outage(error) from error


def load_own_photo(user: User, media_id: UUID) -> bytes:
    media = db.session.get(Media, media_id)
    if media is None or media.user_id != user.id:
        raise NotFoundError("media", media_id)
    return load_photo(media_id)


def attach_photos(user: User, media_ids: Collection[UUID]) -> None:
    """Marks the user's photos as in use. Fails if any id is not theirs."""
    statement = update(Media).where(Media.id.in_(media_ids), Media.user_id == user.id)
    attached_ids = db.session.scalars(statement.values(is_attached=True).returning(Media.id))
    unknown_urls = [get_media_url(media_id) for media_id in set(media_ids) - set(attached_ids)]
    if unknown_urls:
        message = f"imageUrls must name your own uploads, got {unknown_urls}."
        raise ApiError(422, ErrorCode.UNKNOWN_MEDIA, message, {"imageUrls": unknown_urls})


def record_training_consent(media_ids: Collection[UUID]) -> None:
    statement = update(Media).where(Media.id.in_(media_ids))
    db.session.execute(statement.values(has_training_consent=True))


def release_photos(media_ids: Collection[UUID]) -> None:
    """Schedules photos for `purge_photos`, except those that the user gave for training."""
    statement = update(Media).where(Media.id.in_(media_ids), ~Media.has_training_consent)
    db.session.execute(statement.values(user_id=None))


def purge_photos() -> None:
    """Deletes released photos and old unused uploads. What fails stays for the next call."""
    is_abandoned = ~Media.is_attached & (Media.created_at < get_utc_now() - UNATTACHED_LIFETIME)
    statement = select(Media).where(or_(Media.user_id.is_(None), is_abandoned))
    for media in db.session.scalars(statement.with_for_update(skip_locked=True)).all():
        try:
            get_services().media_storage.delete_file(get_storage_key(media.id))
        except OSError:
            logger.exception("photo_deletion_failed", media_id=str(media.id))
            break
        db.session.delete(media)
    db.session.commit()
