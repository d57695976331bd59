"""Check-out, extension and the other actions that account for a hunter."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select

from standboard.check_ins.deadlines import choose_check_out_time
from standboard.check_ins.models import IS_UNRESOLVED, CheckIn
from standboard.check_ins.schemas import CheckInEndPayload, CheckInExtendPayload
from standboard.clubs.writes import ClubWrite, MemberWrite, require_self_or_admin
from standboard.errors import ConflictError, ForbiddenError, NotFoundError
from standboard.overdue.alerts import resolve_overdue_alert


async def get_check_in(write: ClubWrite, check_in_id: UUID) -> CheckIn:
    check_in = await write.session.get(CheckIn, check_in_id)
    if check_in is None or check_in.club_id != write.club.id:
        raise NotFoundError(f"id={check_in_id} matches no check-in of this club")
    return check_in


async def list_unresolved_check_ins(
    write: ClubWrite, condition: ColumnElement[bool]
) -> list[CheckIn]:
    check_ins = await write.session.scalars(
        select(CheckIn)
        .where(IS_UNRESOLVED, CheckIn.club_id == write.club.id, condition)
        .order_by(CheckIn.started_at)
    )
    return list(check_ins)


def mark_resolved(write: ClubWrite, check_in: CheckIn, resolved_at: datetime) -> None:
    check_in.ended_at = check_in.ended_at or min(resolved_at, check_in.closes_at)
    check_in.checked_out_at = resolved_at
    check_in.version = write.version
    resolve_overdue_alert(write, check_in)


async def end_check_in(write: MemberWrite, payload: CheckInEndPayload) -> None:
    """Check the member out, or clear another member's check-in as an admin."""
    check_in = await get_check_in(write, payload.id)
    require_self_or_admin(write.user_id, write.role, record_user_id=check_in.user_id)
    if check_in.checked_out_at is not None:
        return

    ended_at = max(check_in.started_at, min(payload.ended_at, write.now))
    mark_resolved(write, check_in, ended_at)
    if check_in.user_id == write.user_id:
        # The hunter's own time replaces an automatic end time.
        check_in.ended_at = ended_at
        check_in.last_contact_at = write.now


async def extend_check_in(write: MemberWrite, payload: CheckInExtendPayload) -> None:
    check_in = await get_check_in(write, payload.id)
    if check_in.user_id != write.user_id:
        raise ForbiddenError(f"check-in id={payload.id} belongs to another member")
    if check_in.checked_out_at is not None:
        raise ConflictError(f"check-in id={payload.id} is resolved", code="check_in_resolved")

    choose_check_out_time(check_in, payload.expected_check_out_at, write.now)
    # An extension that was queued offline can arrive after its own time has passed.
    if check_in.expected_check_out_at > write.now:
        resolve_overdue_alert(write, check_in)
    check_in.last_contact_at = write.now
    check_in.version = write.version


async def resolve_earlier_check_ins(write: MemberWrite, started_at: datetime) -> None:
    """Resolve the member's check-ins, because a new one begins at `started_at`."""
    check_ins = await list_unresolved_check_ins(write, CheckIn.user_id == write.user_id)
    for check_in in check_ins:
        mark_resolved(write, check_in, started_at)
        check_in.last_contact_at = write.now
    # Release the unique index entry before the new check-in is inserted.
    await write.session.flush()


async def resolve_member_check_ins(write: ClubWrite, user_id: UUID) -> None:
    """Resolve the check-ins of a member who leaves, is removed or deletes the account."""
    check_ins = await list_unresolved_check_ins(write, CheckIn.user_id == user_id)
    for check_in in check_ins:
        mark_resolved(write, check_in, write.now)
