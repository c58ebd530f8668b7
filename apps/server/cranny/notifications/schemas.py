from uuid import UUID

from pydantic import Field

from cranny.notifications.models import Platform
from cranny.schemas import ApiModel


class DeviceIn(ApiModel):
    push_token: str = Field(pattern=r"^ExponentPushToken\[[!-~]{1,200}\]$")
    notify_orders: bool
    notify_appointments: bool
    platform: Platform


class DeviceOut(ApiModel):
    id: UUID
    user_id: UUID
    push_token: str
    notify_orders: bool
    notify_appointments: bool
    platform: Platform
