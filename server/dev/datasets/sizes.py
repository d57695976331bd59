from dataclasses import dataclass
from typing import Literal

SizeName = Literal["medium", "large"]


@dataclass(frozen=True)
class DatasetSize:
    member_count: int
    stand_count: int
    log_count: int


SIZES: dict[SizeName, DatasetSize] = {
    "medium": DatasetSize(member_count=25, stand_count=50, log_count=2_000),
    "large": DatasetSize(member_count=250, stand_count=500, log_count=20_000),
}
