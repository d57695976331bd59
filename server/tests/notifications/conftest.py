from uuid import UUID

import pytest

from standboard.auth.schemas import TokenResponse
from standboard.auth.tokens import issue_token
from tests.support.actors import Actor
from tests.support.builders import START_TIME


@pytest.fixture
async def second_device(app, context, owner):
    """The owner, signed in with a second bearer token."""
    async with context.session_factory.begin() as session:
        token = issue_token(session, UUID(owner.user_id), START_TIME)
    return Actor(app, TokenResponse(token=token, user=(await owner.get("/me")).json()))
