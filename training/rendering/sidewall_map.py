"""Generates the moulded relief of an unwrapped sidewall."""

import math
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from training.rendering.drawing import blur_image
from training.rendering.scene import ByteImage, FloatImage, Tyre

FONT_DIRECTORY = Path(__file__).parents[2] / "node_modules/@expo-google-fonts/inter"
FONT_SIZE_PIXELS = 96
LETTER_RELIEF_METRES = 0.0008
RING_RELIEF_METRES = 0.0005
SERRATION_RELIEF_METRES = 0.00008


@dataclass(frozen=True)
class Inscription:
    text: str
    # Centre of the text: clockwise from the top in turns, and from rim (0) to tread (1).
    turn: float
    sidewall_fraction: float
    height_metres: float
    font_style: str = "600SemiBold"
    stretch: float = 1.15
    is_painted: bool = False


@dataclass(frozen=True)
class SidewallDesign:
    inscriptions: tuple[Inscription, ...]
    ring_fractions: tuple[float, ...] = (0.07, 0.1, 0.3, 0.72, 0.75)
    # Start and end of a finely ribbed, darker band, as fractions of the sidewall's height.
    serrated_band: tuple[float, float] = (0.0, 0.0)


@cache
def rasterise_text(text: str, font_style: str) -> ByteImage:
    """Returns the letter-spaced coverage of `text`, cropped to its bounding box."""
    font_path = FONT_DIRECTORY / font_style / f"Inter_{font_style}.ttf"
    font = ImageFont.truetype(font_path, FONT_SIZE_PIXELS)
    canvas = Image.new("L", (FONT_SIZE_PIXELS * (len(text) + 2), 2 * FONT_SIZE_PIXELS))
    draw = ImageDraw.Draw(canvas)
    x = FONT_SIZE_PIXELS / 2
    for character in text:
        draw.text((x, 0), character, fill=255, font=font)
        x += font.getlength(character) + FONT_SIZE_PIXELS * (0.25 if character == " " else 0.05)
    return np.asarray(canvas.crop(canvas.getbbox()))


def draw_inscription(layer: FloatImage, inscription: Inscription, tyre: Tyre) -> None:
    row_count, column_count = layer.shape
    sidewall_height = tyre.outer_radius - tyre.rim_radius
    radius = tyre.rim_radius + inscription.sidewall_fraction * sidewall_height
    glyphs = rasterise_text(inscription.text, inscription.font_style)
    length = inscription.height_metres * inscription.stretch * glyphs.shape[1] / glyphs.shape[0]
    width = max(round(length / (2 * math.pi * radius) * column_count), 1)
    height = max(round(inscription.height_metres / sidewall_height * row_count), 1)
    top = round((1 - inscription.sidewall_fraction) * row_count - height / 2)
    columns = (np.arange(width) + round(inscription.turn * column_count - width / 2)) % column_count
    coverage = cv2.resize(glyphs, (width, height), interpolation=cv2.INTER_AREA) / 255
    layer[top : top + height, columns] = coverage


def generate_sidewall_map(design: SidewallDesign, tyre: Tyre, row_count: int) -> FloatImage:
    """Returns relief in metres, matte texture weight and white paint coverage.

    Columns run clockwise from the top of the tyre, and rows from the tread to the rim.
    """
    column_count = 16 * row_count
    letters = np.zeros((row_count, column_count), np.float32)
    paint = np.zeros_like(letters)
    for inscription in design.inscriptions:
        draw_inscription(letters, inscription, tyre)
        if inscription.is_painted:
            draw_inscription(paint, inscription, tyre)

    fraction = np.linspace(1, 0, row_count)[:, None]
    rings = sum(np.exp(-(((fraction - ring) / 0.006) ** 2)) for ring in design.ring_fractions)
    band_start, band_end = design.serrated_band
    serrated_area = ((fraction > band_start) & (fraction < band_end)) * (1 - letters)
    serration = serrated_area * np.sin(np.arange(column_count) * math.pi / 4)
    relief = (
        LETTER_RELIEF_METRES * letters
        + RING_RELIEF_METRES * rings
        + SERRATION_RELIEF_METRES * serration
    )
    # The mould polishes the letters' faces, so they are smoother than the wall around them.
    matte_weight = 0.7 * serrated_area - 0.55 * letters
    return np.dstack([blur_image(relief, row_count / 400), matte_weight, paint]).astype(np.float32)
