import hashlib
import time

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from starlette.requests import Request
from starlette.responses import JSONResponse, Response

BUNDLE_ID = "com.example.standboard"
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class FakeAppleServer:
    """An ASGI app with Apple's key, token and revocation endpoints."""

    def __init__(self):
        public_key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        self.responses_by_path = {
            "/auth/keys": JSONResponse({"keys": [public_key | {"kid": "key-1", "alg": "RS256"}]}),
            "/auth/token": JSONResponse({"refresh_token": "refresh-1", "token_type": "Bearer"}),
            "/auth/revoke": Response(),
        }
        self.forms_by_path = {path: [] for path in self.responses_by_path}

    async def __call__(self, scope, receive, send):
        self.forms_by_path[scope["path"]].append(dict(await Request(scope, receive).form()))
        await self.responses_by_path[scope["path"]](scope, receive, send)


def sign_identity_token(raw_nonce, key=SIGNING_KEY, algorithm="RS256", kid="key-1", **overrides):
    """Sign an identity token. An override of None omits that claim."""
    claims = {
        "iss": "https://appleid.apple.com",
        "aud": BUNDLE_ID,
        "exp": int(time.time()) + 600,
        "sub": "subject-1",
        "email": "sam@example.com",
        "email_verified": True,
        "nonce": hashlib.sha256(raw_nonce.encode()).hexdigest(),
        **overrides,
    }
    present_claims = {name: value for name, value in claims.items() if value is not None}
    signing_key = jwt.Key.load(key, algorithm) if key else None
    return jwt.encode(present_claims, signing_key, algorithm, {"kid": kid})
