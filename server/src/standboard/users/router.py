from fastapi import APIRouter

from standboard.auth.dependencies import CurrentUserId
from standboard.dependencies import CurrentTime, Session
from standboard.users import deletion, service
from standboard.users.models import User
from standboard.users.schemas import UserResponse, UserUpdateRequest

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
async def get_current_user(user_id: CurrentUserId, session: Session) -> UserResponse:
    return UserResponse.model_validate(await session.get_one(User, user_id))


@router.patch("")
async def update_current_user(
    body: UserUpdateRequest, user_id: CurrentUserId, session: Session, now: CurrentTime
) -> UserResponse:
    user = await service.rename_user(session, user_id, body.display_name, now)
    return UserResponse.model_validate(user)


@router.delete("", status_code=204)
async def delete_current_user(user_id: CurrentUserId, session: Session, now: CurrentTime) -> None:
    await deletion.request_deletion(session, user_id, now)
