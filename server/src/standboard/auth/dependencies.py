from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from standboard.auth.tokens import InvalidTokenError, authenticate_token, hash_token
from standboard.dependencies import Session

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_token_hash(credentials: Credentials) -> bytes:
    if credentials is None:
        raise InvalidTokenError
    return hash_token(credentials.credentials)


TokenHash = Annotated[bytes, Depends(get_token_hash)]


async def require_user(token_hash: TokenHash, session: Session) -> UUID:
    return await authenticate_token(session, token_hash)


CurrentUserId = Annotated[UUID, Depends(require_user)]
