from standboard.schemas import ApiModel


class Bounds(ApiModel):
    west: float
    south: float
    east: float
    north: float


class Tileset(ApiModel):
    """The area and zoom range for which one imagery source has tiles."""

    bounds: Bounds
    min_zoom: int
    max_zoom: int
    attribution: str | None
