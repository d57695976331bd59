from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from standboard.schemas import ApiModel
from standboard.users.schemas import UserResponse


def normalize_email_address(address: str) -> str:
    # In a header, "=?" starts an RFC 2047 encoded word, which decodes to a different address.
    if "=?" in address:
        raise ValueError('the address must not contain "=?"')
    return address.lower()


EmailAddress = Annotated[EmailStr, AfterValidator(normalize_email_address)]


class SignInMethodsResponse(ApiModel):
    apple: bool


class SignInCodeRequest(ApiModel):
    email: EmailAddress


class TokenRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class TokenResponse(ApiModel):
    token: str
    user: UserResponse
