from unittest.mock import ANY

import jwt
import pytest
from starlette.responses import Response

from standboard.apple.revocation import revoke_orphaned_refresh_tokens
from standboard.users.jobs import purge_deleted_users

CLIENT_FIELDS = {"client_id": "com.example.standboard", "client_secret": ANY}


@pytest.fixture
async def purged_account(anonymous, context, sign_in):
    token = (await sign_in()).json()["token"]
    await anonymous.delete("/me", headers={"Authorization": f"Bearer {token}"})
    await purge_deleted_users(context)


async def test_sign_in_exchanges_authorization_code(sign_in, apple_server):
    await sign_in()

    assert apple_server.forms_by_path["/auth/token"] == [
        CLIENT_FIELDS | {"code": "code-1", "grant_type": "authorization_code"}
    ]


async def test_client_secret_is_signed_with_operator_key(sign_in, apple_server, operator_key):
    await sign_in()

    [form] = apple_server.forms_by_path["/auth/token"]
    secret = jwt.decode_complete(
        form["client_secret"],
        jwt.Key.load(operator_key.public_key(), "ES256"),
        ["ES256"],
        audience="https://appleid.apple.com",
    )
    assert secret["header"]["kid"] == "KEY1234567"
    assert secret["payload"]["iss"] == "TEAM123456"
    assert secret["payload"]["sub"] == "com.example.standboard"


async def test_token_of_active_account_is_not_revoked(context, sign_in, apple_server):
    await sign_in()

    await revoke_orphaned_refresh_tokens(context)

    assert apple_server.forms_by_path["/auth/revoke"] == []


async def test_token_of_purged_account_is_revoked_once(context, apple_server, purged_account):
    await revoke_orphaned_refresh_tokens(context)
    await revoke_orphaned_refresh_tokens(context)

    assert apple_server.forms_by_path["/auth/revoke"] == [
        CLIENT_FIELDS | {"token": "refresh-1", "token_type_hint": "refresh_token"}
    ]


async def test_failed_revocation_is_retried(context, apple_server, purged_account):
    for status_code in (503, 200, 200):
        apple_server.responses_by_path["/auth/revoke"] = Response(status_code=status_code)
        await revoke_orphaned_refresh_tokens(context)

    assert len(apple_server.forms_by_path["/auth/revoke"]) == 2
