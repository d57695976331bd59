from uuid import UUID

from fastapi import APIRouter

from dev.records import add_membership, create_signed_in_user
from standboard.auth.schemas import TokenResponse
from standboard.clubs.models import Role
from standboard.clubs.writes import begin_club_write
from standboard.dependencies import CurrentTime, Session
from standboard.schemas import ApiModel

router = APIRouter()


class UserCreateRequest(ApiModel):
    display_name: str
    club_id: UUID | None = None
    role: Role = "member"


@router.post("/users")
async def create_user(body: UserCreateRequest, session: Session, now: CurrentTime) -> TokenResponse:
    """Create a signed-in user, as a member of `clubId` if it is given."""
    credentials = await create_signed_in_user(session, body.display_name, now)
    if body.club_id is not None:
        write = await begin_club_write(session, body.club_id, now)
        add_membership(write, credentials.user.id, body.role)
    return credentials
