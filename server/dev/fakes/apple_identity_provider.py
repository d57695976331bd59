from standboard.apple.identity import AppleIdentity, InvalidAppleCredentialError


class FakeAppleIdentityProvider:
    """Accepts an e-mail address as the identity token, with any authorization code."""

    def __init__(self) -> None:
        self.revoked_tokens: list[str] = []

    async def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        if "@" not in identity_token:
            raise InvalidAppleCredentialError("identityToken is not an e-mail address")
        email = identity_token.lower()
        return AppleIdentity(subject=f"subject-{email}", verified_email=email)

    async def exchange_authorization_code(self, authorization_code: str) -> str:
        return f"refresh-{authorization_code}"

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        self.revoked_tokens.append(refresh_token)
