from functools import partial
from uuid import UUID

from cranny.after_commit import run_after_commit
from cranny.live.interface import Change, Resource
from cranny.services import get_services


def publish_change(user_id: UUID, resource: Resource, resource_id: UUID) -> None:
    """Tells the user's open apps about a changed record once the caller commits."""
    change = Change(user_id, resource, resource_id)
    run_after_commit(partial(get_services().change_publisher.publish_change, change))
