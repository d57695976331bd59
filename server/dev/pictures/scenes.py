"""Each scene is painted from the back to the front."""

import numpy as np
from PIL import Image, ImageDraw, ImageFilter

from dev.pictures.canvas import HEIGHT, WIDTH, Canvas, X, Y
from dev.pictures.shapes import (
    BUCK,
    DOE,
    draw_branch,
    draw_deer,
    draw_grass,
    draw_leaves,
    draw_pine_row,
    draw_trunk,
)


def render_dawn_field() -> Image.Image:
    canvas = Canvas(3, {0: "#3f5886", 280: "#9a8ca6", 500: "#f2a77e", 660: "#ffd692"})
    rng = canvas.rng
    canvas.paint_mist("#ffc2a0", 300, 150, 0.7)
    canvas.paint_glow("#fff8dc", 1040, 575, 48, 2.6)
    canvas.paint_terrain("#c4939a", 640, 30)
    canvas.paint_terrain("#977688", 700, 22)
    canvas.paint_mist("#f3c0a0", 770, 60, 1)
    with canvas.paint_layer("#54495a") as mask:
        draw_pine_row(mask, rng, 815, 95, 170)
    canvas.paint_terrain("#9a7348", 815, 3)
    canvas.paint_color("#33291b", (Y - 830) / 400)
    canvas.paint_mist("#f9d3ac", 825, 48, 1.1)
    with canvas.paint_layer("#2a2122") as mask:
        draw_branch(mask, rng, (330, 915, 17), 150)
        draw_deer(mask, DOE, 860, 935, 1.25)
        draw_deer(mask, DOE, 1130, 905, -0.9)
    for color, y_range, height in [
        ("#84613c", (900, 970), 22),
        ("#5d4529", (960, 1070), 45),
        ("#a87c43", (1040, 1200), 80),
        ("#241d14", (1150, 1260), 170),
    ]:
        with canvas.paint_layer(color) as mask:
            draw_grass(mask, rng, y_range, height, 130_000 // height)
    canvas.paint_glow("#ffc880", 1040, 590, 330, 0.55)
    return canvas.apply_camera_effects()


def render_foggy_woods() -> Image.Image:
    canvas = Canvas(8, {0: "#b5c4bd", 600: "#ece8d0", 800: "#c4c1a6", 1200: "#3a2a18"})
    rng = canvas.rng
    for color, y, radius, tree_count in [
        ("#b4bfb2", 800, 5, 30),
        ("#8d9d92", 840, 8, 16),
        ("#62736a", 890, 13, 8),
    ]:
        with canvas.paint_layer(color, 1.5) as mask:
            for x in rng.uniform(0, WIDTH, tree_count):
                draw_trunk(mask, rng, x, y + rng.normal(0, 8), radius * rng.uniform(0.6, 1.3))
        canvas.paint_mist("#d5d3ba", y - 20, 100, 0.9)
    for color in ("#6b4d2b", "#a8763a", "#4b3822"):
        with canvas.paint_layer(color) as mask:
            draw_leaves(mask, rng, (880, HEIGHT), 3000)
    with canvas.paint_layer("#454a40") as mask:
        draw_deer(mask, DOE, 830, 950, -1.7)
    canvas.paint_mist("#d5d3ba", 880, 90, 0.6)
    with canvas.paint_layer("#2b2e26") as mask:
        for x, y, radius in [(130, 1090, 44), (440, 990, 21), (1240, 1020, 28), (1510, 1130, 40)]:
            draw_trunk(mask, rng, x, y, radius)
    for color in ("#5a3f22", "#8c5a28"):
        with canvas.paint_layer(color) as mask:
            draw_grass(mask, rng, (1010, 1230), 50, 2200)
    canvas.paint_glow("#fff3cf", 960, 260, 380, 0.75)
    return canvas.apply_camera_effects()


def render_dusk_pond() -> Image.Image:
    canvas = Canvas(5, {0: "#1f2b52", 260: "#5d4a7c", 470: "#d9706a", 620: "#ffb765"})
    rng = canvas.rng
    shore_y = 700
    canvas.paint_mist("#f08c7c", 300, 130, 0.7)
    canvas.paint_glow("#ffe9a8", 620, 590, 150, 1.3)
    canvas.paint_terrain("#7c4a66", 610, 28)
    for color, mean_height, tree_count in [("#462f4c", 85, 140), ("#1a1728", 150, 45)]:
        with canvas.paint_layer(color) as mask:
            draw_pine_row(mask, rng, shore_y, mean_height, tree_count)

    ripples = canvas.generate_noise(4, 70) * (2 + (Y - shore_y) / 30)
    source_y = np.where(shore_y < Y, np.clip(2 * shore_y - Y + ripples, 0, shore_y), Y)
    canvas.image = Image.fromarray(np.asarray(canvas.image)[source_y.astype(int), X])
    canvas.paint_color("#141c38", 0.3 * (shore_y < Y))
    canvas.paint_mist("#c98f94", shore_y, 16, 0.5)
    with canvas.paint_layer("#0d0d16", 1) as mask:
        draw_grass(mask, rng, (1200, 1280), 300, 330)
    return canvas.apply_camera_effects()


def render_trail_camera() -> Image.Image:
    canvas = Canvas(11, {0: "#4b504d", 560: "#a9aea8", 760: "#8b908a", 1200: "#2c2e2c"})
    rng = canvas.rng
    for color, y, radius, tree_count in [("#7b807b", 750, 7, 26), ("#626662", 790, 13, 9)]:
        with canvas.paint_layer(color, 3) as mask:
            for x in rng.uniform(0, WIDTH, tree_count):
                draw_trunk(mask, rng, x, y, radius * rng.uniform(0.6, 1.3))
        canvas.paint_mist("#969b95", y, 90, 1.2)
    canvas.paint_glow("#d5d9d2", 820, 560, 330, 0.7)
    for color in ("#4a4d4a", "#858984"):
        with canvas.paint_layer(color, 1) as mask:
            draw_leaves(mask, rng, (810, HEIGHT), 3000)
    with canvas.paint_layer("#1b1d1c", 1) as mask:
        draw_trunk(mask, rng, 150, 1130, 58)
        draw_trunk(mask, rng, 1480, 1110, 36)
        draw_deer(mask, BUCK, 760, 1010, 4.2)
        draw_grass(mask, rng, (1010, 1180), 85, 1500)
    canvas.paint_glow("white", 1012, 485, 4, 3)

    image = canvas.apply_camera_effects(grain=11).filter(ImageFilter.BoxBlur(0.5))
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, HEIGHT - 70, WIDTH, HEIGHT), "black")
    draw.text((36, HEIGHT - 35), "CREEK LEASE", "white", anchor="lm", font_size=36)
    draw.text((WIDTH - 36, HEIGHT - 35), "CAM 02", "white", anchor="rm", font_size=36)
    return image
