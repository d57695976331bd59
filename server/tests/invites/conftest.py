import pytest

from tests.support.invites import create_invite, create_join_request


@pytest.fixture
async def invite(owner):
    return await create_invite(owner)


@pytest.fixture
async def invitee(create_actor):
    return await create_actor("Casey Boone")


@pytest.fixture
async def join_request(invitee, invite):
    return await create_join_request(invitee, invite)
