import asyncio
from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from starlette.responses import JSONResponse, Response

from standboard.apple.identity import AppleUnavailableError, create_apple_identity_provider
from tests.support.apple_server import sign_identity_token
from tests.support.ports import find_free_port
from tests.support.responses import get_error


async def test_first_sign_in_creates_account(anonymous, sign_in):
    token = (await sign_in(email="Sam@Example.com")).json()["token"]

    user = (await anonymous.get("/me", headers={"Authorization": f"Bearer {token}"})).json()

    assert (user["email"], user["displayName"]) == ("sam@example.com", None)


@pytest.mark.parametrize("later_email", [None, "relay@privaterelay.appleid.com"])
async def test_account_is_keyed_on_subject(sign_in, later_email):
    expected_user = (await sign_in()).json()["user"]

    response = await sign_in(email=later_email)

    assert response.json()["user"] == expected_user


@pytest.mark.parametrize("email_verified", [True, "true"])
async def test_verified_email_joins_existing_account(sign_in, owner, email_verified):
    response = await sign_in(email=owner.email.upper(), email_verified=email_verified)

    assert response.json()["user"]["id"] == owner.user_id


@pytest.mark.parametrize("email_verified", [False, "false", None])
async def test_unverified_email_is_ignored(sign_in, owner, email_verified):
    user = (await sign_in(email=owner.email, email_verified=email_verified)).json()["user"]

    assert user["id"] != owner.user_id
    assert user["email"] is None


async def test_account_keeps_its_first_identity(sign_in):
    expected_user = (await sign_in(sub="subject-1")).json()["user"]
    await sign_in(sub="subject-2")

    response = await sign_in(sub="subject-1", email=None)

    assert response.json()["user"] == expected_user


@pytest.mark.parametrize("email", [None, "sam@example.com"])
async def test_concurrent_first_sign_ins_share_one_account(sign_in, email):
    responses = await asyncio.gather(*(sign_in(email=email) for _ in range(4)))

    assert len({response.json()["user"]["id"] for response in responses}) == 1


@pytest.mark.parametrize(
    "token_overrides",
    [
        {"aud": "com.example.other"},
        {"iss": "https://example.com"},
        {"exp": 1},
        {"exp": None},
        {"sub": None},
        {"nonce": None},
        {"nonce": "0" * 64},
        {"kid": "key-2"},
        {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
        {"key": "k" * 32, "algorithm": "HS256"},
        {"key": None, "algorithm": "none"},
    ],
    ids="-".join,
)
async def test_invalid_identity_token_is_refused(sign_in, token_overrides):
    response = await sign_in(**token_overrides)

    assert get_error(response) == (401, "invalid_apple_credential")


@pytest.mark.parametrize(
    "body_overrides",
    [
        pytest.param({"identityToken": "not.a.jwt"}, id="malformed-token"),
        pytest.param({"identityToken": sign_identity_token("abc"), "nonce": "abc"}, id="own-nonce"),
    ],
)
async def test_invalid_body_is_refused(anonymous, build_sign_in_body, body_overrides):
    body = await build_sign_in_body() | body_overrides

    response = await anonymous.post("/auth/apple/tokens", json=body)

    assert response.status_code == 401


async def test_nonce_is_single_use(anonymous, build_sign_in_body):
    body = await build_sign_in_body()

    responses = await asyncio.gather(
        *(anonymous.post("/auth/apple/tokens", json=body) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_nonce_expires_after_10_minutes(anonymous, clock, build_sign_in_body):
    body = await build_sign_in_body()
    clock.advance_time(timedelta(minutes=10))

    response = await anonymous.post("/auth/apple/tokens", json=body)

    assert response.status_code == 401


async def test_nonces_are_limited_to_60_per_hour(anonymous):
    responses = [await anonymous.post("/auth/apple/nonces") for _ in range(61)]

    assert [response.status_code for response in responses[-2:]] == [200, 429]


async def test_expired_authorization_code_is_refused(sign_in, apple_server):
    apple_server.responses_by_path["/auth/token"] = JSONResponse({"error": "invalid_grant"}, 400)

    assert (await sign_in()).status_code == 401


@pytest.mark.parametrize(
    ("path", "apple_response"),
    [
        ("/auth/keys", Response(status_code=500)),
        ("/auth/keys", Response("<html>")),
        ("/auth/keys", JSONResponse({"keys": []})),
        ("/auth/token", JSONResponse({"error": "invalid_client"}, 400)),
        ("/auth/token", JSONResponse({})),
    ],
)
async def test_failure_at_apple_returns_503(sign_in, apple_server, path, apple_response):
    apple_server.responses_by_path[path] = apple_response

    response = await sign_in()

    assert get_error(response) == (503, "apple_unavailable")


async def test_unreachable_key_server_is_an_outage(settings):
    settings.apple_auth_url = f"http://127.0.0.1:{find_free_port()}"
    provider = create_apple_identity_provider(settings)

    with pytest.raises(AppleUnavailableError):
        await provider.verify_identity_token(sign_identity_token("abc"), "abc")
