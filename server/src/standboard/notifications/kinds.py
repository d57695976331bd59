from typing import Literal

NotificationKind = Literal[
    # The recipient's booking was rejected because another member holds the slot.
    "stand_taken",
    "booking_taken",
    "booking_cancelled",
    "stand_archived",
    "join_request",
    "request_approved",
    "check_in_conflict",
    "check_out_reminder",
    "overdue",
    "overdue_resolved",
]

# Each group is one toggle in the user's preferences.
NotificationGroup = Literal["bookings", "membership", "check_ins"]

GROUP_BY_KIND: dict[NotificationKind, NotificationGroup] = {
    "stand_taken": "bookings",
    "booking_taken": "bookings",
    "booking_cancelled": "bookings",
    "stand_archived": "bookings",
    "join_request": "membership",
    "request_approved": "membership",
    "check_in_conflict": "check_ins",
    "check_out_reminder": "check_ins",
}

# These kinds have no toggle, are sent first, and go by both push and e-mail.
URGENT_KINDS: tuple[NotificationKind, ...] = ("overdue", "overdue_resolved")

# `standboard.overdue` builds the text of these kinds and rechecks them before each send.
OVERDUE_TRACKING_KINDS: tuple[NotificationKind, ...] = ("check_out_reminder", *URGENT_KINDS)
