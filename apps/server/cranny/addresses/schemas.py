from uuid import UUID

from cranny.schemas import ApiModel
from cranny.shop.addresses import AddressOut


class SavedAddressOut(AddressOut):
    id: UUID


class SavedAddressListOut(ApiModel):
    items: list[SavedAddressOut]
    next_cursor: str | None
