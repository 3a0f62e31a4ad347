"""Moulds lettering and ornaments into a height map and a reflectance map."""

import math
import random
from dataclasses import dataclass

import cv2
import numpy as np

from training.markings.config import CANVAS_HEIGHT_PX, CANVAS_WIDTH_PX, ByteImage, FloatImage
from training.markings.sampling import sample_boolean, sample_log_uniform

HEIGHT_LEVELS_PER_PX = 14
REFLECTANCE_LEVELS_PER_UNIT = 60
ZERO_LEVEL = 128
STIPPLE = np.random.default_rng(0).standard_normal((256, 1024), np.float32)


@dataclass(frozen=True)
class Hatching:
    period_px: float
    angle_radians: float
    amplitude_px: float
    is_crossed: bool
    is_stippled: bool


@dataclass(frozen=True)
class Moulding:
    """How a shape is moulded. A negative `height_px` recesses it; `reflectance` is logarithmic."""

    height_px: float
    bevel_px: float
    reflectance: float = 0
    outline_width_px: int = 0
    outline_height_px: float = 0
    outline_reflectance: float = 0
    hatching: Hatching | None = None


def sample_hatching(max_period_px: float) -> Hatching:
    period_px = sample_log_uniform(3.5, max(4, max_period_px))
    return Hatching(
        period_px=period_px,
        angle_radians=random.gauss(0, 0.7),
        amplitude_px=period_px * sample_log_uniform(0.012, 0.09),
        is_crossed=sample_boolean(0.15),
        is_stippled=sample_boolean(0.15),
    )


def render_hatching(hatching: Hatching, height: int, width: int) -> FloatImage:
    if hatching.is_stippled:
        cell_px = hatching.period_px / 2
        cells = STIPPLE[: int(height / cell_px) + 2, : int(width / cell_px) + 2]
        return np.asarray(cv2.resize(cells * hatching.amplitude_px, (width, height)), np.float32)
    frequency = 2 * math.pi / hatching.period_px
    phase_x = np.arange(width, dtype=np.float32) * (frequency * math.cos(hatching.angle_radians))
    phase_y = np.arange(height, dtype=np.float32) * (frequency * math.sin(hatching.angle_radians))
    # The angle sum identity makes the grating separable; its first term alone is a cross-hatch.
    grating = np.outer(hatching.amplitude_px * np.cos(phase_y), np.sin(phase_x))
    if not hatching.is_crossed:
        grating += np.outer(hatching.amplitude_px * np.sin(phase_y), np.cos(phase_x))
    return np.asarray(grating, np.float32)


def sample_letter_moulding(cap_height_px: float) -> Moulding:
    bevel_px = sample_log_uniform(0.55, 0.4 + cap_height_px / 28)
    height_px = bevel_px * sample_log_uniform(1.5, 3.4) * (1 if sample_boolean(0.8) else -1)
    reflectance = random.gauss(0, 0.1) * sample_boolean(0.5)
    weights = [62, 20, 7, 3, 8] if cap_height_px < 30 else [34, 9, 25, 22, 10]
    style = random.choices(["solid", "rounded", "outline", "hatched", "contrast"], weights)[0]
    if style == "contrast":
        contrast = random.choice([-1, -1, 1]) * sample_log_uniform(0.15, 1.5)
        return Moulding(height_px * random.random(), bevel_px, contrast)
    if style == "rounded":
        radius_px = min(2.4, cap_height_px / random.uniform(14, 26))
        return Moulding(radius_px * random.uniform(2, 4), radius_px, reflectance)
    if style == "solid" or cap_height_px < 22:
        return Moulding(height_px, bevel_px, reflectance)

    outline_width_px = random.randint(2, max(2, round(cap_height_px / 16)))
    is_hatched = style == "hatched"
    return Moulding(
        height_px=random.uniform(0.5, 2) if is_hatched else random.gauss(0, 0.3),
        bevel_px=random.uniform(0.55, 1.1),
        reflectance=random.gauss(-0.08, 0.16) if is_hatched else reflectance / 2,
        outline_width_px=0 if is_hatched and sample_boolean(0.35) else outline_width_px,
        outline_height_px=random.uniform(1.2, 3),
        outline_reflectance=random.gauss(0.1, 0.4) * sample_boolean(0.15),
        hatching=sample_hatching(cap_height_px / 6) if is_hatched else None,
    )


class Relief:
    def __init__(self) -> None:
        self.height = np.zeros((CANVAS_HEIGHT_PX, CANVAS_WIDTH_PX), np.float32)
        self.reflectance = np.zeros_like(self.height)

    def mould_shape(self, coverage: ByteImage, left: int, top: int, moulding: Moulding) -> None:
        """Replaces the surface under `coverage`, which may extend beyond the canvas."""
        visible = coverage[
            max(0, -top) : max(0, CANVAS_HEIGHT_PX - top),
            max(0, -left) : max(0, CANVAS_WIDTH_PX - left),
        ]
        if visible.size == 0:
            return
        rows = slice(max(0, top), max(0, top) + visible.shape[0])
        columns = slice(max(0, left), max(0, left) + visible.shape[1])
        height, reflectance = self.height[rows, columns], self.reflectance[rows, columns]
        mask = visible.astype(np.float32) / 255
        kernel_size = (2 * math.ceil(2 * moulding.bevel_px) + 1,) * 2

        height -= height * mask
        height += moulding.height_px * cv2.GaussianBlur(mask, kernel_size, moulding.bevel_px)
        reflectance += moulding.reflectance * mask
        if moulding.hatching:
            height += mask * render_hatching(moulding.hatching, mask.shape[0], mask.shape[1])
        if moulding.outline_width_px:
            kernel = np.ones((moulding.outline_width_px + 1,) * 2, np.uint8)
            outline = cv2.morphologyEx(mask, cv2.MORPH_GRADIENT, kernel)
            outline = cv2.GaussianBlur(outline, kernel_size, moulding.bevel_px)
            height += moulding.outline_height_px * outline
            reflectance += moulding.outline_reflectance * outline

    def quantise_maps(self) -> ByteImage:
        """Returns height and reflectance as a 2-channel, 8-bit array."""
        scaled_maps = [
            (self.height, HEIGHT_LEVELS_PER_PX),
            (self.reflectance, REFLECTANCE_LEVELS_PER_UNIT),
        ]
        channels = [
            cv2.addWeighted(values, scale, values, 0, ZERO_LEVEL, dtype=cv2.CV_8U)
            for values, scale in scaled_maps
        ]
        return np.asarray(channels, np.uint8)
