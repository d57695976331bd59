from typing import Annotated

from fastapi import APIRouter, Depends, Query

from standboard.auth.dependencies import CurrentUserId, TokenHash, require_user
from standboard.clubs.dependencies import ReadAsMember
from standboard.dependencies import CurrentTime, Session
from standboard.notifications import devices, inbox, preferences
from standboard.notifications.schemas import (
    MAX_PAGE_SIZE,
    ClubPreferenceRequest,
    DeviceTokenRequest,
    GroupPreferencesRequest,
    MarkReadByIdRequest,
    MarkReadThroughRequest,
    NotificationId,
    NotificationPageResponse,
    NotificationPreferencesResponse,
    UnreadCountResponse,
)

router = APIRouter(tags=["notifications"])


@router.get("/me/notifications")
async def list_notifications(
    user_id: CurrentUserId,
    session: Session,
    before: NotificationId | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 50,
) -> NotificationPageResponse:
    return await inbox.load_page(session, user_id, before, limit)


@router.post("/me/notifications/read")
async def mark_notifications_read(
    body: MarkReadByIdRequest | MarkReadThroughRequest,
    user_id: CurrentUserId,
    session: Session,
    now: CurrentTime,
) -> UnreadCountResponse:
    await inbox.mark_notifications_read(session, user_id, body, now)
    unread_count = await inbox.count_unread_notifications(session, user_id)
    return UnreadCountResponse(unread_count=unread_count)


@router.get("/me/notification-preferences")
async def get_notification_preferences(
    user_id: CurrentUserId, session: Session
) -> NotificationPreferencesResponse:
    return await preferences.load_preferences(session, user_id)


@router.patch("/me/notification-preferences")
async def update_notification_preferences(
    body: GroupPreferencesRequest, user_id: CurrentUserId, session: Session
) -> NotificationPreferencesResponse:
    await preferences.save_group_preferences(session, user_id, body)
    return await preferences.load_preferences(session, user_id)


@router.patch("/clubs/{clubId}/notification-preferences")
async def update_club_notification_preferences(
    body: ClubPreferenceRequest, access: ReadAsMember, session: Session
) -> NotificationPreferencesResponse:
    # Preferences are in no replica, so the club's version does not change.
    await preferences.save_club_preference(session, access.club_id, access.user_id, body)
    return await preferences.load_preferences(session, access.user_id)


@router.put("/me/device-tokens", status_code=204, dependencies=[Depends(require_user)])
async def register_device_token(
    body: DeviceTokenRequest, token_hash: TokenHash, session: Session, now: CurrentTime
) -> None:
    await devices.save_device_token(session, token_hash, body, now)


@router.delete("/me/device-tokens", status_code=204, dependencies=[Depends(require_user)])
async def unregister_device_token(token_hash: TokenHash, session: Session) -> None:
    """Stop pushes to the calling device. A push to a device without permission fails silently."""
    await devices.delete_device_token(session, token_hash)
