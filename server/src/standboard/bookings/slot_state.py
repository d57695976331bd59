"""Reads what a new booking depends on. It is one query, because it runs under the club lock."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, func, select

from standboard.bookings.models import IS_CONFIRMED, Booking
from standboard.bookings.schemas import BookingPayload
from standboard.check_ins.models import IS_OPEN, CheckIn
from standboard.clubs.models import Membership
from standboard.clubs.writes import MemberWrite
from standboard.notifications.events import FOLLOWS_BOOKING_ALERTS
from standboard.stands.models import Stand
from standboard.stands.service import StandNotFoundError


@dataclass(frozen=True)
class SlotState:
    is_stand_archived: bool
    is_booking_id_used: bool
    # Another member who booked the stand or is checked in on it.
    holder_id: UUID | None
    # The member's booking of any stand in this slot.
    own_booking: Booking | None
    # The other members who follow the club's booking alerts.
    follower_ids: list[UUID]


def build_slot_condition(model: type[Booking | CheckIn]) -> ColumnElement[bool]:
    return and_(
        model.club_id == bindparam("club_id"),
        model.date == bindparam("date"),
        model.slot == bindparam("slot"),
        IS_CONFIRMED if model is Booking else IS_OPEN,
    )


def build_holder_subquery(model: type[Booking | CheckIn]) -> ColumnElement[UUID]:
    return (
        select(model.user_id)
        .where(
            build_slot_condition(model),
            model.stand_id == Stand.id,
            model.user_id != bindparam("user_id"),
        )
        .limit(1)
        .correlate(Stand)
        .scalar_subquery()
    )


FOLLOWER_IDS_QUERY = select(Membership.user_id).where(
    FOLLOWS_BOOKING_ALERTS,
    Membership.club_id == bindparam("club_id"),
    Membership.user_id != bindparam("user_id"),
    Membership.removed_at.is_(None),
)
# The columns are in the order of the fields of `SlotState`.
SLOT_STATE_QUERY = (
    select(
        Stand.archived,
        exists().where(Booking.id == bindparam("id")).correlate(None),
        func.coalesce(build_holder_subquery(Booking), build_holder_subquery(CheckIn)),
        Booking,
        func.array(FOLLOWER_IDS_QUERY.scalar_subquery()),
    )
    .select_from(Stand)
    .outerjoin(Booking, build_slot_condition(Booking) & (Booking.user_id == bindparam("user_id")))
    .where(Stand.id == bindparam("stand_id"), Stand.club_id == bindparam("club_id"))
)


async def read_slot_state(write: MemberWrite, payload: BookingPayload) -> SlotState:
    parameters = {**payload.model_dump(), "club_id": write.club.id, "user_id": write.user_id}
    row = (await write.session.execute(SLOT_STATE_QUERY, parameters)).one_or_none()
    if row is None:
        raise StandNotFoundError
    return SlotState(*row)
