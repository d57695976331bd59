from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from standboard.schemas import ApiModel
from standboard.users.schemas import UserResponse

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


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
