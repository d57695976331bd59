from uuid import UUID, uuid4

from fastapi import APIRouter
from sqlalchemy import and_, select

from dev.records import sign_in_user
from dev.seed.club import DEMO_CLUB_ID, create_demo_club
from dev.seed.people import MEMBERS, PEOPLE
from standboard.auth.schemas import EmailAddress, TokenResponse
from standboard.clubs.models import Membership, Role
from standboard.dependencies import Context, CurrentTime, Session
from standboard.errors import NotFoundError
from standboard.schemas import ApiModel
from standboard.users.models import User

router = APIRouter()


class LoginResponse(ApiModel):
    display_name: str | None
    email: str
    role: Role | None


class DevTokenRequest(ApiModel):
    email: EmailAddress


class DemoClubResponse(ApiModel):
    club_id: UUID
    owner: TokenResponse
    admin: TokenResponse
    members: list[TokenResponse]


@router.get("/logins")
async def list_logins(session: Session) -> list[LoginResponse]:
    """List the seeded users, with their current roles in the demo club."""
    emails = [person.build_email() for person in PEOPLE]
    rows = await session.execute(
        select(User.display_name, User.email, Membership.role)
        .outerjoin(
            Membership,
            and_(
                Membership.user_id == User.id,
                Membership.club_id == DEMO_CLUB_ID,
                Membership.removed_at.is_(None),
            ),
        )
        .where(User.email.in_(emails), User.deletion_requested_at.is_(None))
    )
    logins = map(LoginResponse.model_validate, rows)
    return sorted(logins, key=lambda login: emails.index(login.email))


@router.post("/tokens")
async def create_token(body: DevTokenRequest, session: Session, now: CurrentTime) -> TokenResponse:
    """Sign an existing user in without a code."""
    user = await session.scalar(
        select(User).where(User.email == body.email, User.deletion_requested_at.is_(None))
    )
    if user is None:
        raise NotFoundError(f"email={body.email} matches no user")
    return sign_in_user(session, user, now)


@router.post("/demo-clubs")
async def create_demo_club_copy(
    session: Session, now: CurrentTime, context: Context
) -> DemoClubResponse:
    """Seed a copy of the demo club that shares no user or record with any other."""
    club_id = uuid4()
    users = await create_demo_club(
        session, club_id, now, context.settings.media_url, email_suffix=f".{club_id.hex[:8]}"
    )
    owner, admin, *members = (sign_in_user(session, users[person], now) for person in MEMBERS)
    return DemoClubResponse(club_id=club_id, owner=owner, admin=admin, members=members)
