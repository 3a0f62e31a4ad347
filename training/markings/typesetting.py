"""Rasterises text to coverage masks with the position of every character."""

import random
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from training.markings.config import ByteImage
from training.markings.sampling import sample_boolean, sample_log_uniform

GLYPH_CAP_HEIGHT_PX = 48
GLYPH_CELL_HEIGHT_PX = 88
GLYPH_TOP_PX = (GLYPH_CELL_HEIGHT_PX - GLYPH_CAP_HEIGHT_PX) // 2
GLYPH_BASELINE_PX = GLYPH_TOP_PX + GLYPH_CAP_HEIGHT_PX
MARGIN_PX = 8
# Typeset as a random abstract shape and omitted from labels.
EMBLEM = "*"


@dataclass(frozen=True)
class Typeface:
    font_path: Path
    stretch: float
    slant: float
    tracking_px: int
    space_px: int
    dilation_px: int
    has_plain_one: bool
    is_unicase: bool


@dataclass(frozen=True)
class TextMask:
    """`coverage` is vertically centred on the capitals; `spans` holds each character's x range."""

    coverage: ByteImage
    text: str
    spans: list[tuple[float, float]]


@cache
def load_font(font_path: Path) -> ImageFont.FreeTypeFont:
    reference_font = ImageFont.truetype(font_path, 100, layout_engine=ImageFont.Layout.BASIC)
    cap_height = -reference_font.getbbox("H", anchor="ls")[1]
    return reference_font.font_variant(size=100 * GLYPH_CAP_HEIGHT_PX / cap_height)


@cache
def rasterise_glyph(font_path: Path, character: str) -> ByteImage:
    cell = Image.new("L", (160, GLYPH_CELL_HEIGHT_PX))
    ImageDraw.Draw(cell).text((16, GLYPH_BASELINE_PX), character, 255, load_font(font_path), "ls")
    left, _, right, _ = cell.getbbox() or (0, 0, 8, 0)
    return np.array(cell.crop((left, 0, right, GLYPH_CELL_HEIGHT_PX)))


def fit_glyph(glyph: ByteImage, top: int, bottom: int) -> ByteImage:
    """Scales `glyph` uniformly so that its ink spans rows `top` to `bottom`."""
    _, ink_top, ink_width, ink_height = cv2.boundingRect(glyph)
    width = max(1, ink_width * (bottom - top) // ink_height)
    cell = np.zeros((GLYPH_CELL_HEIGHT_PX, width), np.uint8)
    cell[top:bottom] = cv2.resize(glyph[ink_top : ink_top + ink_height], (width, bottom - top))
    return cell


def sample_emblem() -> ByteImage:
    width = random.randint(36, 90)
    cell = np.zeros((GLYPH_CELL_HEIGHT_PX, width), np.uint8)
    for index in range(random.randint(2, 6)):
        points = np.random.randint((0, 8), (width, 80), (random.randint(3, 6), 2), np.int32)
        intensity = 255 if index % 3 < 2 else 0
        if sample_boolean(0.4):
            cv2.fillPoly(cell, [points], intensity, cv2.LINE_AA)
        elif sample_boolean(0.4):
            cv2.polylines(cell, [points], True, intensity, random.randint(2, 5))
        else:
            axes = (random.randint(6, width // 2 - 2), random.randint(6, 32))
            thickness = random.choice([cv2.FILLED, 3, 5])
            cv2.ellipse(cell, (width // 2, 44), axes, 0, 0, 360, intensity, thickness)
    return cell


def sample_typeface(font_paths: list[Path], is_display: bool) -> Typeface:
    candidates = random.choices(font_paths, k=3 if is_display else 1)
    if is_display:
        font_path = max(candidates, key=lambda path: int(rasterise_glyph(path, "H").sum()))
    else:
        candidates += random.choices(font_paths, k=sample_boolean(0.6))
        font_path = min(candidates, key=lambda path: float(rasterise_glyph(path, "H").mean()))
    return Typeface(
        font_path=font_path,
        stretch=sample_log_uniform(0.75, 2.1) if is_display else sample_log_uniform(0.62, 1.8),
        slant=random.uniform(0.1, 0.65 if is_display else 0.45)
        * sample_boolean(0.4 if is_display else 0.2),
        tracking_px=round(
            sample_log_uniform(2, 16) - 2 if is_display else sample_log_uniform(4, 20)
        ),
        space_px=random.randint(12, 36),
        dilation_px=random.choice([0, 0, 2, 4] if is_display else [0, 0, 0, 2]),
        has_plain_one=sample_boolean(0.25),
        is_unicase=is_display and sample_boolean(0.25),
    )


def select_glyph(character: str, typeface: Typeface) -> ByteImage:
    if character == " ":
        return np.zeros((GLYPH_CELL_HEIGHT_PX, typeface.space_px), np.uint8)
    if character == EMBLEM:
        return sample_emblem()
    if character == "1" and typeface.has_plain_one:
        stem_width = int(rasterise_glyph(typeface.font_path, "T")[50].sum()) // 255
        stem = np.zeros((GLYPH_CELL_HEIGHT_PX, max(3, stem_width)), np.uint8)
        stem[GLYPH_TOP_PX:GLYPH_BASELINE_PX] = 255
        return stem
    if typeface.is_unicase and character in "AEMNRU" and sample_boolean(0.7):
        lower_case = rasterise_glyph(typeface.font_path, character.lower())
        return fit_glyph(lower_case, GLYPH_TOP_PX, GLYPH_BASELINE_PX)
    glyph = rasterise_glyph(typeface.font_path, character)
    if character == "/" and sample_boolean(0.5):
        return fit_glyph(np.repeat(glyph, random.randint(1, 2), 1), GLYPH_TOP_PX, GLYPH_BASELINE_PX)
    return glyph


def join_glyphs(text: str, glyphs: list[ByteImage], gaps_px: list[int]) -> TextMask:
    """`gaps_px[index]` follows `glyphs[index]` and is negative for overlapping glyphs."""
    advances = [glyph.shape[1] + gap for glyph, gap in zip(glyphs, gaps_px, strict=True)]
    coverage = np.zeros((GLYPH_CELL_HEIGHT_PX, sum(advances) + 2 * MARGIN_PX), np.uint8)
    spans: list[tuple[float, float]] = []
    left = MARGIN_PX
    for glyph, advance in zip(glyphs, advances, strict=True):
        target = coverage[:, left : left + glyph.shape[1]]
        np.maximum(target, glyph, out=target)
        spans.append((left, left + glyph.shape[1]))
        left += advance
    return TextMask(coverage, text, spans)


def typeset_text(text: str, typeface: Typeface) -> TextMask:
    glyphs = [select_glyph(character, typeface) for character in text]
    return join_glyphs(text, glyphs, [typeface.tracking_px + typeface.dilation_px] * len(text))


def scale_text_mask(mask: TextMask, typeface: Typeface, cap_height_px: float) -> TextMask:
    """Applies the typeface's weight, stretch and slant, and scales to `cap_height_px`."""
    kernel = np.ones((typeface.dilation_px + 1,) * 2, np.uint8)
    coverage = cv2.dilate(mask.coverage, kernel)
    scale_y = cap_height_px / GLYPH_CAP_HEIGHT_PX
    scale_x = scale_y * typeface.stretch
    if scale_y < 0.6:
        coverage = cv2.blur(coverage, (3, 3))

    height = round(GLYPH_CELL_HEIGHT_PX * scale_y)
    shear_px = typeface.slant * height
    width = round(coverage.shape[1] * scale_x + shear_px) + 1
    matrix = np.array([[scale_x, -typeface.slant * scale_y, shear_px], [0, scale_y, 0]])
    spans = [
        (left * scale_x + shear_px / 2, right * scale_x + shear_px / 2)
        for left, right in mask.spans
    ]
    scaled = np.asarray(cv2.warpAffine(coverage, matrix, (width, height)), np.uint8)
    return TextMask(scaled, mask.text, spans)
