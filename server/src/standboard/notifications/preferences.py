from typing import get_args
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.clubs.models import Club, Membership
from standboard.notifications.events import FOLLOWS_BOOKING_ALERTS, FOLLOWS_OVERDUE_ALERTS, IS_ADMIN
from standboard.notifications.kinds import NotificationGroup
from standboard.notifications.models import ClubPreference, GroupPreference
from standboard.notifications.schemas import (
    ClubPreferenceRequest,
    ClubPreferenceResponse,
    GroupPreferencesRequest,
    NotificationPreferencesResponse,
)


async def list_club_preferences(
    session: AsyncSession, user_id: UUID
) -> list[ClubPreferenceResponse]:
    rows = await session.execute(
        select(
            Membership.club_id,
            Club.name.label("club_name"),
            FOLLOWS_BOOKING_ALERTS.label("booking_alerts"),
            (FOLLOWS_OVERDUE_ALERTS | IS_ADMIN).label("overdue_alerts"),
            IS_ADMIN.label("overdue_alerts_required"),
        )
        .join(Club)
        .where(Membership.user_id == user_id, Membership.removed_at.is_(None))
        .where(Club.deleted_at.is_(None))
        .order_by(func.lower(Club.name))
    )
    return [ClubPreferenceResponse.model_validate(row) for row in rows]


async def list_disabled_groups(
    session: AsyncSession, user_ids: set[UUID]
) -> set[tuple[UUID, NotificationGroup]]:
    preferences = await session.scalars(
        select(GroupPreference).where(
            GroupPreference.user_id.in_(user_ids), ~GroupPreference.is_enabled
        )
    )
    return {(preference.user_id, preference.group) for preference in preferences}


async def load_preferences(session: AsyncSession, user_id: UUID) -> NotificationPreferencesResponse:
    disabled_groups = await list_disabled_groups(session, {user_id})
    return NotificationPreferencesResponse(
        **{group: (user_id, group) not in disabled_groups for group in get_args(NotificationGroup)},
        clubs=await list_club_preferences(session, user_id),
    )


async def save_group_preferences(
    session: AsyncSession, user_id: UUID, request: GroupPreferencesRequest
) -> None:
    for group, is_enabled in request.model_dump(exclude_none=True).items():
        await session.execute(
            insert(GroupPreference)
            .values(user_id=user_id, group=group, is_enabled=is_enabled)
            .on_conflict_do_update(
                index_elements=[GroupPreference.user_id, GroupPreference.group],
                set_={"is_enabled": is_enabled},
            )
        )


async def save_club_preference(
    session: AsyncSession, club_id: UUID, user_id: UUID, request: ClubPreferenceRequest
) -> None:
    if values := request.model_dump(exclude_none=True):
        await session.execute(
            insert(ClubPreference)
            .values(club_id=club_id, user_id=user_id, **values)
            .on_conflict_do_update(
                index_elements=[ClubPreference.club_id, ClubPreference.user_id], set_=values
            )
        )
