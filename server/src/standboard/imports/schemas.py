from typing import Literal

from pydantic import Field

from standboard.schemas import ApiModel, Coordinates
from standboard.stands.models import StandType, WindSector

OmissionKind = Literal["line", "hole", "overlay", "link", "invalid_geometry", "excess_notes"]


class ImportedWaypoint(ApiModel):
    name: str
    lat: float
    lng: float
    notes: str | None
    type: StandType
    preferred_wind_sectors: list[WindSector]
    is_likely_stand: bool


class ImportedArea(ApiModel):
    name: str
    ring: list[Coordinates] = Field(description="Open, without consecutive duplicate vertices")
    is_valid: bool = Field(description="Whether the ring can be saved as the boundary")
    error_code: str | None = Field(description="The code that saving an invalid ring returns")
    is_simplified: bool = Field(description="Whether vertices were removed to fit the limit")


class Omission(ApiModel):
    kind: OmissionKind
    name: str | None


class ImportPreviewResponse(ApiModel):
    waypoints: list[ImportedWaypoint]
    areas: list[ImportedArea]
    omissions: list[Omission]
