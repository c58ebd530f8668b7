from apiflask import APIBlueprint

from cranny.accounts.authentication import auth, get_current_session_id, get_current_user
from cranny.notifications import service
from cranny.notifications.schemas import DeviceIn, DeviceOut

blueprint = APIBlueprint("notifications", __name__)


@blueprint.put("/device")
@blueprint.auth_required(auth)
@blueprint.input(DeviceIn)
@blueprint.output(DeviceOut)
def register_device(json_data: DeviceIn) -> DeviceOut:
    return service.register_device(get_current_user(), get_current_session_id(), json_data)


@blueprint.delete("/device")
@blueprint.auth_required(auth)
@blueprint.output({}, status_code=204)
def unregister_device() -> str:
    service.unregister_device(get_current_session_id())
    return ""
