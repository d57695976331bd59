"""At least one case for each operation type of `POST /sync`."""

from tests.authorization.policies import MEMBERS
from tests.authorization.route_cases import RouteCase
from tests.authorization.scenario import BOOKING, CHECK_IN, FREE_STAND, LOG, STAND
from tests.support.actors import build_operation
from tests.support.builders import build_all_day_booking, build_booking, build_check_in
from tests.support.logs import build_log, build_log_edit


class OperationCase(RouteCase):
    """A valid operation. Its `payload` must refer to a record of the scenario's club."""

    def __init__(self, operation_type, policy, payload):
        operation = build_operation(operation_type, payload)
        body = {"clubId": "{clubId}", "operations": [operation]}
        super().__init__("POST /sync", policy, json=body)
        self.name = operation_type
        self.operation_id = operation["id"]
        self.payload = payload


AUTHOR_OR_ADMINS = MEMBERS | {"member": "forbidden"}
ADMINS_ONLY = AUTHOR_OR_ADMINS | {"author": "forbidden"}
AUTHOR_ONLY = AUTHOR_OR_ADMINS | {"admin": "forbidden", "owner": "forbidden"}

OPERATION_CASES = [
    OperationCase("stand.save", ADMINS_ONLY, STAND | {"updatedAt": "2026-11-14T09:30:00Z"}),
    OperationCase("booking.create", MEMBERS, build_booking(FREE_STAND, slot="pm")),
    OperationCase(
        "booking.createAllDay", MEMBERS, build_all_day_booking(FREE_STAND, date="2026-11-16")
    ),
    OperationCase("booking.move", MEMBERS, build_booking(FREE_STAND)),
    OperationCase(
        "booking.setCompanions", AUTHOR_OR_ADMINS, {"id": BOOKING["id"], "companions": ["Jo"]}
    ),
    OperationCase("booking.cancel", AUTHOR_OR_ADMINS, {"id": BOOKING["id"]}),
    OperationCase("checkIn.start", MEMBERS, build_check_in(FREE_STAND)),
    OperationCase(
        "checkIn.extend",
        AUTHOR_ONLY,
        {"id": CHECK_IN["id"], "expectedCheckOutAt": "2026-11-14T18:00:00Z"},
    ),
    OperationCase(
        "checkIn.end", AUTHOR_OR_ADMINS, {"id": CHECK_IN["id"], "endedAt": "2026-11-14T10:00:00Z"}
    ),
    OperationCase("log.save", MEMBERS, build_log(STAND)),
    OperationCase("log.save", AUTHOR_OR_ADMINS, build_log_edit(LOG)),
    OperationCase("log.delete", AUTHOR_OR_ADMINS, {"id": LOG["id"]}),
    OperationCase("photo.delete", AUTHOR_OR_ADMINS, {"id": "{photoId}"}),
]
