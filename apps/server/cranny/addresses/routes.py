from uuid import UUID

from apiflask import APIBlueprint

from cranny.accounts.authentication import auth, get_current_user
from cranny.addresses import service
from cranny.addresses.schemas import SavedAddressListOut, SavedAddressOut
from cranny.shop.addresses import AddressIn

blueprint = APIBlueprint("addresses", __name__)


@blueprint.get("/addresses")
@blueprint.auth_required(auth)
@blueprint.output(SavedAddressListOut)
def list_addresses() -> SavedAddressListOut:
    return service.list_addresses(get_current_user())


@blueprint.put("/addresses/<uuid:address_id>")
@blueprint.auth_required(auth)
@blueprint.input(AddressIn)
@blueprint.output(SavedAddressOut)
def save_address(address_id: UUID, json_data: AddressIn) -> SavedAddressOut:
    return service.save_address(get_current_user(), address_id, json_data)


@blueprint.delete("/addresses/<uuid:address_id>")
@blueprint.auth_required(auth)
@blueprint.output({}, status_code=204)
def delete_address(address_id: UUID) -> str:
    service.delete_address(get_current_user(), address_id)
    return ""
