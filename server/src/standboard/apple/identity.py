"""The client of Apple's sign-in servers."""

import hashlib
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, Protocol

import httpx
import jwt
from pydantic import BaseModel, ValidationError

from standboard.apple.credentials import AppleCredentials, load_apple_credentials
from standboard.errors import ServiceUnavailableError, UnauthorizedError
from standboard.settings import Settings

APPLE_ISSUER = "https://appleid.apple.com"
REQUEST_TIMEOUT_SECONDS = 5
CLOCK_SKEW_ALLOWANCE = timedelta(minutes=1)
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class InvalidAppleCredentialError(UnauthorizedError):
    default_code = "invalid_apple_credential"


class AppleUnavailableError(ServiceUnavailableError):
    default_code = "apple_unavailable"


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    # Lower case.
    verified_email: str | None


class AppleIdentityProvider(Protocol):
    """Each method can raise `InvalidAppleCredentialError` or `AppleUnavailableError`."""

    async def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        """Verify that Apple issued `identity_token` to this app, for `nonce`."""

    async def exchange_authorization_code(self, authorization_code: str) -> str:
        """Return a refresh token."""

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        """End the user's authorization of this app."""


class KeySetResponse(BaseModel):
    keys: list[dict[str, Any]]


class CodeExchangeResponse(BaseModel):
    refresh_token: str


def build_identity(claims: dict[str, Any]) -> AppleIdentity:
    email = claims.get("email")
    # Apple sends `email_verified` as either a boolean or a string.
    is_verified = claims.get("email_verified") in (True, "true")
    return AppleIdentity(claims["sub"], email.lower() if email and is_verified else None)


class HttpAppleIdentityProvider:
    def __init__(self, base_url: str, credentials: AppleCredentials) -> None:
        self._client = httpx.AsyncClient(base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS)
        self._credentials = credentials

    async def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        key_set = await self._fetch_key_set()
        try:
            claims = jwt.decode(
                identity_token,
                key_set[jwt.get_unverified_header(identity_token)["kid"]],
                algorithms=["RS256"],
                audience=self._credentials.bundle_id,
                issuer=APPLE_ISSUER,
                leeway=CLOCK_SKEW_ALLOWANCE,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except KeyError as error:
            raise InvalidAppleCredentialError("identityToken has an unknown kid") from error
        except jwt.InvalidTokenError as error:
            raise InvalidAppleCredentialError(f"identityToken is invalid: {error}") from error
        if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
            raise InvalidAppleCredentialError("identityToken was issued for a different nonce")
        return build_identity(claims)

    async def exchange_authorization_code(self, authorization_code: str) -> str:
        response = await self._post_form(
            "/auth/token", code=authorization_code, grant_type="authorization_code"
        )
        try:
            return CodeExchangeResponse.model_validate_json(response.content).refresh_token
        except ValidationError as error:
            raise AppleUnavailableError("path=/auth/token returned no refresh_token") from error

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        await self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    async def _fetch_key_set(self) -> jwt.PyJWKSet:
        # The keys are not cached, because every sign-in also needs Apple for the code exchange.
        response = await self._send_request("GET", "/auth/keys")
        try:
            return jwt.PyJWKSet(KeySetResponse.model_validate_json(response.content).keys)
        except (ValidationError, jwt.PyJWTError) as error:
            raise AppleUnavailableError("path=/auth/keys returned no usable key") from error

    async def _post_form(self, path: str, **fields: str) -> httpx.Response:
        client_fields = {
            "client_id": self._credentials.bundle_id,
            "client_secret": self._sign_client_secret(),
        }
        return await self._send_request("POST", path, client_fields | fields)

    async def _send_request(
        self, method: str, path: str, form: dict[str, str] | None = None
    ) -> httpx.Response:
        try:
            response = await self._client.request(method, path, data=form)
        except httpx.HTTPError as error:
            raise AppleUnavailableError(f"path={path} raised {type(error).__name__}") from error
        # Other OAuth errors, such as invalid_client, are caused by the server's configuration.
        if response.status_code == httpx.codes.BAD_REQUEST and "invalid_grant" in response.text:
            raise InvalidAppleCredentialError(f"path={path} returned error=invalid_grant")
        if not response.is_success:
            raise AppleUnavailableError(f"path={path} returned status={response.status_code}")
        return response

    def _sign_client_secret(self) -> str:
        credentials = self._credentials
        issued_at = datetime.now(UTC)
        claims = {
            "iss": credentials.team_id,
            "sub": credentials.bundle_id,
            "aud": APPLE_ISSUER,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME,
        }
        signing_key = jwt.Key.load(credentials.private_key, "ES256")
        return jwt.encode(claims, signing_key, "ES256", {"kid": credentials.key_id})


def create_apple_identity_provider(settings: Settings) -> AppleIdentityProvider | None:
    credentials = load_apple_credentials(settings)
    return HttpAppleIdentityProvider(settings.apple_auth_url, credentials) if credentials else None
