"""The landscape's features. Coordinates are pixels at `MAX_ZOOM`, of about 0.47 m each."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from shapely import LineString, MultiPolygon, Point, Polygon

Color = tuple[int, int, int]
Region = Polygon | MultiPolygon

MIN_ZOOM = 15
MAX_ZOOM = 18
TILE_SIZE = 256
# The XYZ tiles that the image covers at `MIN_ZOOM`.
X_RANGE = range(9198, 9200)
Y_RANGE = range(12639, 12641)
IMAGE_SIZE = (len(X_RANGE) * TILE_SIZE) << (MAX_ZOOM - MIN_ZOOM)

HAY = (188, 178, 140)
CLOVER = (112, 146, 84)
PASTURE = (142, 156, 102)
STUBBLE = (176, 156, 124)


@dataclass(frozen=True)
class CropField:
    color: Color
    row_angle_degrees: float
    outline: Region


def parse_points(text: str) -> NDArray[np.float64]:
    """Parse `x,y` pairs that are separated by spaces."""
    return np.array([pair.split(",") for pair in text.split()], np.float64)


def build_curve(points_text: str) -> LineString:
    """Round the corners of a polyline with Chaikin's algorithm."""
    points = parse_points(points_text)
    for _ in range(4):
        doubled = points.repeat(2, axis=0)
        inner_points = (doubled[:-2] + 2 * doubled[1:-1] + doubled[2:]) / 4
        points = np.vstack([points[0], inner_points, points[-1]])
    return LineString(points)


def build_outline(points_text: str, corner_radius: float = 24) -> Region:
    polygon = Polygon(parse_points(points_text))
    return polygon.buffer(corner_radius).buffer(-2 * corner_radius).buffer(corner_radius)


CROP_FIELDS = [
    CropField(color, row_angle_degrees, build_outline(points_text))
    for color, row_angle_degrees, points_text in [
        (HAY, 28, "1660,1660 1690,1500 1830,1410 1905,1430 1925,1600 1830,1650 1750,1720"),
        (CLOVER, 75, "1720,2120 1830,2095 1850,2160 1745,2185"),
        (CLOVER, 160, "2020,1640 2085,1625 2125,1745 2065,1765"),
        (PASTURE, 98, "1130,800 1690,880 1680,1130 1470,1240 1330,1170 1090,1160"),
        (STUBBLE, 8, "560,710 1095,792 1050,1190 700,1260 660,1130 500,1090"),
        (HAY, 98, "680,220 1120,260 1180,400 1420,470 1380,800 590,675"),
        (PASTURE, 70, "2140,2480 2400,2440 2640,2370 2790,2740 2310,2870"),
        (STUBBLE, 160, "2675,2360 3020,2200 3180,2260 3330,2580 2825,2735"),
        (HAY, 72, "2480,2900 3300,2640 3380,3020 2960,3230 2820,3130 2600,3200"),
        (CLOVER, 40, "620,2760 860,2620 1040,2860 900,3040 720,3000"),
        (PASTURE, 150, "3080,620 3420,480 3600,760 3400,820 3260,960"),
    ]
]
POND = build_outline(
    "1835,1610 1925,1640 1940,1730 2005,1800 2020,1890 2060,2000 1995,2050 1955,1995 "
    "1885,2015 1830,1930 1845,1830 1765,1745",
    corner_radius=36,
)
CREEK = build_curve(
    "1500,4200 1760,3720 1620,3420 1900,3120 1820,2860 1990,2660 1880,2500 2050,2360 "
    "1960,2250 2040,2150 2000,2020 1900,1800 1910,1640 1990,1540 1930,1400 2030,1270 "
    "1930,1120 2120,920 2060,640 2340,380 2300,-100"
)
TRACKS = [
    build_curve(
        "-100,600 560,690 1340,810 1730,860 1710,1150 1850,1330 1830,1480 1720,1640 "
        "1750,1860 1760,2020 1660,2200 1760,2420 2080,2500 2260,2960 2820,2760 3400,2570 "
        "4200,2640"
    ),
    build_curve("1748,1850 1720,1900 1625,1900"),
]
POWER_LINE = build_curve("-100,1130 1750,2074")
PINE_WOODS = [
    build_outline("2020,1380 2200,1050 2850,1100 3000,1900 2380,2100 2200,1700 2020,1590"),
    build_outline("200,1750 1050,1950 1150,2450 300,2500"),
]
BUILDINGS = [Point(1616, 1882), Point(1400, 850), Point(1452, 862), Point(2370, 2830)]
