import pytest

from tests.support.notifications import add_notifications, deliver_notifications, register_device


@pytest.fixture
def collect_pushed_tokens(context, adapters):
    """Return a function that notifies a user and lists the device tokens that got the push."""

    async def collect_tokens(recipient):
        adapters.push_gateway.sent_pushes.clear()
        await add_notifications(context, recipient)
        await deliver_notifications(context)
        return [push.token for push in adapters.push_gateway.sent_pushes]

    return collect_tokens


async def test_registration_is_idempotent(collect_pushed_tokens, owner):
    await register_device(owner, "token-1")

    await register_device(owner, "token-1")

    assert await collect_pushed_tokens(owner) == ["token-1"]


async def test_new_token_replaces_previous_token_of_device(collect_pushed_tokens, owner):
    await register_device(owner, "token-1")

    await register_device(owner, "token-2")

    assert await collect_pushed_tokens(owner) == ["token-2"]


async def test_token_belongs_to_last_registered_user(collect_pushed_tokens, owner, member):
    await register_device(owner, "token-1")

    await register_device(member, "token-1")

    assert await collect_pushed_tokens(owner) == []
    assert await collect_pushed_tokens(member) == ["token-1"]


async def test_sign_out_revokes_only_that_device(collect_pushed_tokens, owner, second_device):
    await register_device(owner, "token-1")
    await register_device(second_device, "token-2")

    await owner.delete("/auth/tokens/current")

    assert await collect_pushed_tokens(owner) == ["token-2"]


async def test_unregistration_affects_only_that_device(collect_pushed_tokens, owner, second_device):
    await register_device(owner, "token-1")
    await register_device(second_device, "token-2")

    await owner.delete("/me/device-tokens")

    assert await collect_pushed_tokens(owner) == ["token-2"]


@pytest.mark.parametrize("token", ["", "a/b", "a\x00", "a" * 1025])
async def test_malformed_token_is_refused(owner, token):
    response = await owner.put("/me/device-tokens", json={"platform": "ios", "token": token})

    assert response.status_code == 422
