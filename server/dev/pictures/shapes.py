"""Silhouettes. Each stands on the ground at (`x`, `y`)."""

import math

from numpy.random import Generator

from dev.pictures.canvas import WIDTH, Mask, StrokePoint

# A whitetail that faces right, in centimetres, with y upwards.
DEER_STROKES: dict[str, list[StrokePoint]] = {
    "body": [(-38, 81, 18), (-10, 77, 19.5), (20, 78, 22), (31, 80, 17)],
    "neck": [(30, 84, 17), (45, 102, 10.5), (52, 120, 7.5)],
    "head": [(55, 123, 8), (65, 120, 5.2), (75, 116.5, 3)],
    "ear": [(51, 127, 2), (44, 132, 3.5), (36, 136, 0.6)],
    "tail": [(-52, 90, 3.5), (-60, 81, 4), (-63, 67, 1)],
    "near_hind_leg": [(-40, 77, 16), (-41, 58, 9), (-53, 40, 3.2), (-52, 7, 1.8), (-49, 1, 2.2)],
    "far_hind_leg": [(-34, 74, 14), (-29, 56, 8), (-38, 38, 3), (-31, 7, 1.8), (-27, 1, 2.2)],
    "near_foreleg": [(28, 70, 11), (27, 52, 5.2), (29, 30, 2.6), (29, 7, 1.7), (32, 1, 2.2)],
    "far_foreleg": [(20, 68, 10), (18, 50, 4.8), (17, 30, 2.6), (12, 7, 1.7), (14, 1, 2.2)],
}
ANTLER_STROKES: list[list[StrokePoint]] = [
    [(56, 130, 1.7), (55, 139, 1.5), (59, 146, 1.4), (68, 150, 1.2), (77, 150, 1), (85, 154, 0.3)],
    [(59, 146, 1.2), (57, 156, 0.9), (59, 166, 0.3)],
    [(67, 150, 1.1), (66, 158, 0.8), (68, 167, 0.3)],
    [(75, 150, 1), (77, 162, 0.3)],
    [(53, 130, 1.6), (46, 139, 1.5), (42, 148, 1.3), (43, 157, 1), (49, 166, 0.3)],
    [(43, 146, 1.1), (36, 153, 0.8), (34, 162, 0.3)],
    [(48, 137, 1), (50, 149, 0.3)],
]
BUCK = [*DEER_STROKES.values(), *ANTLER_STROKES]
DOE: list[list[StrokePoint]] = [
    *DEER_STROKES.values(),
    [(53, 129, 2), (51, 137, 3.2), (48, 145, 0.6)],
]
MIN_BRANCH_RADIUS = 0.4


def draw_deer(mask: Mask, strokes: list[list[StrokePoint]], x: int, y: int, scale: float) -> None:
    """A negative `scale` makes the deer face left."""
    size = abs(scale)
    for stroke in strokes:
        mask.draw_stroke(
            [(x + dx * scale, y - dy * size, radius * size) for dx, dy, radius in stroke]
        )


def draw_branch(
    mask: Mask, rng: Generator, start: StrokePoint, length: float, angle: float = 0
) -> None:
    """Draw a leafless branch and its forks. `angle` is in radians from the vertical."""
    points = [start]
    for _ in range(3):
        x, y, radius = points[-1]
        angle = 0.96 * angle + rng.normal(0, 0.12)
        step = length / 3
        points.append((x + step * math.sin(angle), y - step * math.cos(angle), 0.94 * radius))
    mask.draw_stroke(points)
    x, y, radius = points[-1]
    if radius > MIN_BRANCH_RADIUS:
        for side in (-1, 1):
            ratio = rng.uniform(0.66, 0.88)
            fork_angle = angle + side * rng.uniform(0.2, 0.75)
            draw_branch(mask, rng, (x, y, ratio * radius), ratio * length, fork_angle)


def draw_trunk(mask: Mask, rng: Generator, x: float, y: float, radius: float) -> None:
    """Draw a tree whose top lies above the picture."""
    lean = rng.normal(0, 0.035)
    flare = [(x, y, 1.3 * radius), (x, y - 2.5 * radius, radius)]
    mask.draw_stroke([*flare, (x + lean * y, 0, 0.7 * radius)])
    for height in rng.uniform(0.45, 1, 4) * y:
        start = (x + lean * height, y - height, 0.17 * radius)
        draw_branch(mask, rng, start, 35 + 2.5 * radius, rng.choice((-1.1, 1.1)))


def draw_pine_row(mask: Mask, rng: Generator, y: int, mean_height: int, tree_count: int) -> None:
    for x in rng.uniform(0, WIDTH, tree_count):
        height = mean_height * (rng.uniform(0.6, 1.2) + 0.25 * math.sin(x / 190 + y))
        mask.draw_stroke([(x, y, height / 25), (x, y - height, 0.5)])
        for depth in rng.uniform(0.03, 1, 60):
            branch_y = y - height * (1 - depth)
            reach = rng.uniform(-0.3, 0.3) * height * depth
            tip = (x + reach, branch_y + 0.35 * abs(reach), 0.4)
            mask.draw_stroke([(x, branch_y, 0.5 + depth * height / 22), tip])


def draw_grass(
    mask: Mask, rng: Generator, y_range: tuple[int, int], height: int, blade_count: int
) -> None:
    for _ in range(blade_count):
        x, y = rng.uniform(0, WIDTH), rng.uniform(*y_range)
        length = height * rng.uniform(0.3, 1)
        bend = length * rng.normal(0.1, 0.25)
        middle = (x + 0.35 * bend, y - 0.6 * length, 0.3 + height / 160)
        mask.draw_stroke([(x, y, 0.5 + height / 110), middle, (x + bend, y - length, 0.3)])


def draw_leaves(mask: Mask, rng: Generator, y_range: tuple[int, int], leaf_count: int) -> None:
    """Draw fallen leaves, which are larger towards the bottom of `y_range`."""
    for _ in range(leaf_count):
        x, y = rng.uniform(0, WIDTH), rng.uniform(*y_range)
        size = 2 + (y - y_range[0]) / 32
        dx, dy = size * rng.uniform(0.6, 1.2), size * rng.normal(0, 0.3)
        mask.draw_stroke([(x - dx, y - dy, 0.3), (x, y, 0.3 * size), (x + dx, y + dy, 0.3)])
