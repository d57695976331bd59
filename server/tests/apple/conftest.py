from dataclasses import replace

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from standboard.apple.identity import create_apple_identity_provider
from tests.support.apple_server import BUNDLE_ID, FakeAppleServer, sign_identity_token
from tests.support.http_server import serve_app


@pytest.fixture
def apple_server():
    return FakeAppleServer()


@pytest.fixture
def operator_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
async def settings(settings, apple_server, operator_key, tmp_path):
    key_file = tmp_path / "AuthKey.p8"
    key_file.write_bytes(
        operator_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    async with serve_app(apple_server) as server_url:
        yield settings.model_copy(
            update={
                "apple_auth_url": server_url,
                "apple_bundle_id": BUNDLE_ID,
                "apple_team_id": "TEAM123456",
                "apple_key_id": "KEY1234567",
                "apple_private_key_file": key_file,
            }
        )


@pytest.fixture
def adapters(adapters, settings):
    return replace(adapters, apple_identity_provider=create_apple_identity_provider(settings))


@pytest.fixture
def build_sign_in_body(anonymous):
    async def build_body(**token_overrides):
        nonce = (await anonymous.post("/auth/apple/nonces")).json()["nonce"]
        identity_token = sign_identity_token(nonce, **token_overrides)
        return {"identityToken": identity_token, "authorizationCode": "code-1", "nonce": nonce}

    return build_body


@pytest.fixture
def sign_in(anonymous, build_sign_in_body):
    async def post_credentials(**token_overrides):
        body = await build_sign_in_body(**token_overrides)
        return await anonymous.post("/auth/apple/tokens", json=body)

    return post_credentials
