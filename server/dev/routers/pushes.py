from fastapi import APIRouter

from dev.adapters import Fakes
from standboard.notifications.push import Push

router = APIRouter()


@router.get("/pushes")
async def list_pushes(fakes: Fakes, token: str | None = None) -> list[Push]:
    """List the recorded pushes, oldest first, optionally for one device token."""
    return [push for push in fakes.push_gateway.sent_pushes if token in (None, push.token)]
