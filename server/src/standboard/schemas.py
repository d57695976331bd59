"""The base model and the field types that several features share."""

from datetime import UTC, date, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

# PostgreSQL text cannot hold NUL. Single-line text also reaches e-mail headers.
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f-\x9f\u2028\u2029]*$"
MULTILINE_PATTERN = r"^[^\x00]*$"

MAX_NOTES_LENGTH = 4000
MIN_DATE = date(1970, 1, 1)
MAX_DATE = date(2200, 1, 1)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )


class ErrorResponse(ApiModel):
    code: str
    detail: str


def validate_date_range(value: date) -> date:
    if not MIN_DATE <= value <= MAX_DATE:
        raise ValueError(f"date={value} is outside min_date={MIN_DATE}, max_date={MAX_DATE}")
    return value


def normalize_instant(value: datetime) -> datetime:
    # The first check prevents an overflow. The second keeps a stored value valid when it is read.
    validate_date_range(value.date())
    instant = value.astimezone(UTC)
    validate_date_range(instant.date())
    return instant


SingleLineText = Annotated[str, Field(pattern=SINGLE_LINE_PATTERN)]
Notes = Annotated[str, Field(pattern=MULTILINE_PATTERN, max_length=MAX_NOTES_LENGTH)]
CalendarDate = Annotated[date, AfterValidator(validate_date_range)]
Instant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Slot = Literal["am", "pm"]


class Coordinates(ApiModel):
    lat: Latitude
    lng: Longitude
