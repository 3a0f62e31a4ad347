"""Sidewall features that are not text: panels, ribs, plates, vents, cracks and shoulder blocks."""

import random
from dataclasses import replace

import cv2
import numpy as np

from training.markings.config import CANVAS_HEIGHT_PX, CANVAS_WIDTH_PX
from training.markings.relief import Moulding, Relief, sample_hatching, sample_letter_moulding
from training.markings.sampling import sample_boolean, sample_log_uniform
from training.markings.typesetting import sample_emblem

PADDING_PX = 6


def add_hatched_panel(relief: Relief, top: int, height: int) -> None:
    width = random.randint(CANVAS_WIDTH_PX // 2, CANVAS_WIDTH_PX * 3 // 2)
    coverage = np.zeros((height + 2 * PADDING_PX, width), np.uint8)
    insets = np.random.randint(PADDING_PX, PADDING_PX + height, 4)
    corners = [
        (insets[0], PADDING_PX),
        (width - insets[1], PADDING_PX),
        (width - insets[2], PADDING_PX + height),
        (insets[3], PADDING_PX + height),
    ]
    cv2.fillConvexPoly(coverage, np.array(corners, np.int32), 255, cv2.LINE_AA)
    moulding = Moulding(
        height_px=random.gauss(0, 0.3),
        bevel_px=random.uniform(0.6, 1),
        reflectance=random.gauss(-0.08, 0.12),
        outline_width_px=random.choice([0, 2, 4]),
        outline_height_px=random.uniform(1, 3),
        hatching=sample_hatching(height / 8),
    )
    left = (CANVAS_WIDTH_PX - width) // 2 + random.randint(-300, 300)
    relief.mould_shape(coverage, left, top - PADDING_PX, moulding)


def add_rib(relief: Relief, centre_y: int) -> None:
    radius = random.randint(2, 8)
    rows = np.arange(max(0, centre_y - radius), min(CANVAS_HEIGHT_PX, centre_y + radius + 1))
    profile = np.cos((rows - centre_y) / radius * np.pi / 2).astype(np.float32)[:, None] ** 2
    relief.height[rows] += random.gauss(1, 2) * profile
    relief.reflectance[rows] += random.gauss(0, 0.15) * profile


def add_plate(relief: Relief, left: int, right: int, centre_y: int, height: int) -> None:
    """Adds the imprint of an oval mould plate, which often has a screw head at each end."""
    radius = height // 2
    width = max(right - left, height)
    coverage = np.zeros((height + 2 * PADDING_PX, width + 2 * PADDING_PX), np.uint8)
    row = PADDING_PX + radius
    cv2.line(coverage, (row, row), (PADDING_PX + width - radius, row), 255, height, cv2.LINE_AA)
    if sample_boolean(0.3):
        for column in (PADDING_PX + radius // 2, PADDING_PX + width - radius // 2):
            cv2.circle(coverage, (column, row), max(2, radius // 4), 0, cv2.FILLED, cv2.LINE_AA)
    moulding = Moulding(
        height_px=random.choice([-1, 1]) * random.uniform(0.3, 0.8),
        bevel_px=random.uniform(0.6, 1.3),
        reflectance=random.gauss(0, 0.07),
        outline_width_px=random.choice([0, 2, 2, 3, 4]),
        outline_height_px=random.choice([-1, 1, 1]) * random.uniform(0.7, 2.5),
    )
    relief.mould_shape(coverage, left - PADDING_PX, centre_y - row, moulding)


def add_repeated_motif(relief: Relief, top: int, height: int) -> None:
    """Adds a row of identical shapes, like shoulder blocks, as a hard negative for detection."""
    block = np.tril(np.triu(np.full((64, 96), 255, np.uint8), -32), random.randint(0, 96))
    shape = sample_emblem() if sample_boolean(0.4) else block
    motif = cv2.resize(shape, (random.randint(height // 3, height) + 4, height))
    motif = np.pad(motif, ((0, 0), (0, random.randint(0, height))))
    coverage = np.tile(motif, (1, CANVAS_WIDTH_PX // motif.shape[1] + 1)).astype(np.uint8)
    relief.mould_shape(coverage, 0, top, sample_letter_moulding(height))


def add_knurled_band(relief: Relief, top: int, height: int) -> None:
    """Adds a band of coarse ribs as tall as lettering, as a hard negative for detection."""
    hatching = replace(sample_hatching(height / 1.5), amplitude_px=sample_log_uniform(0.3, 2))
    coverage = np.full((height, random.randint(4 * height, 2 * CANVAS_WIDTH_PX)), 255, np.uint8)
    moulding = Moulding(random.gauss(0, 1), 0.8, random.gauss(-0.08, 0.12), hatching=hatching)
    left = random.randint(-300, CANVAS_WIDTH_PX // 2)
    relief.mould_shape(np.pad(coverage, PADDING_PX), left, top - PADDING_PX, moulding)


def add_blemishes(relief: Relief) -> None:
    """Adds vent spews, mould seams, cracks and chalk marks, which can cross the lettering."""
    for _ in range(random.choice([0, 3, 8, 20])):
        size = round(sample_log_uniform(10, 110))
        coverage = np.zeros((size, size), np.uint8)
        points = np.random.randint(3, size - 3, (random.choice([2, 2, 3]), 2), np.int32)
        if sample_boolean(0.25):
            points[:, 0] = size // 2
        thickness = random.randint(3, 6) if size < 24 else random.randint(1, 3)
        cv2.polylines(coverage, [points], False, 255, thickness, cv2.LINE_AA)
        moulding = Moulding(random.gauss(0.5, 2.5), 0.8, random.gauss(0, 0.3))
        left, top = random.randrange(CANVAS_WIDTH_PX), random.randrange(CANVAS_HEIGHT_PX)
        relief.mould_shape(coverage, left, top - size // 2, moulding)
