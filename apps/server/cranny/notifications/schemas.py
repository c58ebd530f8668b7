from pydantic import Field

from cranny.schemas import ApiModel


class DeviceIn(ApiModel):
    push_token: str = Field(pattern=r"^Expo(nent)?PushToken\[[!-~]{1,200}\]$")
    notifies_orders: bool
    notifies_appointments: bool


class DeviceOut(ApiModel):
    push_token: str
    notifies_orders: bool
    notifies_appointments: bool
