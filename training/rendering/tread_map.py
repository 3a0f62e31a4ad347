"""Generates one repeating tile of a tread pattern."""

import math

import numpy as np

from training.rendering.drawing import blur_image, compute_signed_distance
from training.rendering.scene import FloatImage, Tyre

TREAD_TILE_COUNT = 8
# The tile continues this far, in metres, down each shoulder.
TREAD_SHOULDER_MARGIN = 0.025


def generate_tread_map(random: np.random.Generator, tyre: Tyre, resolution: int) -> FloatImage:
    """Returns, in metres: distance to a groove, distance to a slot or sipe, slot floor height.

    Columns run round the tyre and rows across it.
    """
    tile_length = 2 * math.pi * tyre.outer_radius / TREAD_TILE_COUNT
    half_span = tyre.half_width + TREAD_SHOULDER_MARGIN
    along = np.linspace(0, tile_length, resolution, endpoint=False, dtype=np.float32)[None, :]
    across = np.linspace(-half_span, half_span, resolution, dtype=np.float32)[:, None]
    pitch = tile_length / random.integers(6, 10)

    groove_count = int(random.integers(3, 5))
    groove_centres = np.linspace(-1, 1, groove_count) * tyre.half_width * random.uniform(0.42, 0.52)
    zigzag = random.choice([0, 0, 0.005]) * (np.abs(2 * (along / pitch % 1) - 1) - 0.5)
    groove_offsets = [np.abs(across - centre + zigzag) for centre in groove_centres]
    groove_distance = np.min(groove_offsets, axis=0) - random.uniform(0.0038, 0.0055)

    rib_index = np.searchsorted(groove_centres, across)
    is_shoulder = (rib_index == 0) | (rib_index == groove_count)
    slant = random.uniform(0.4, 0.9) * random.choice([-1, 1], groove_count + 1)[rib_index]
    sweep = np.where(is_shoulder, 0.2, 1) * slant * across + random.uniform(-3, 3) * across**2
    # Real treads vary their pitch round the tyre to spread road noise.
    pitch_variation = 0.005 * np.sin(2 * math.pi * along / tile_length)
    phase = (along + pitch_variation + sweep) / pitch + random.random(groove_count + 1)[rib_index]
    slot_half_width = np.where(is_shoulder, random.uniform(0.0018, 0.003), 0.0013)
    is_slot = np.abs(phase % 1 - 0.5) * pitch < slot_half_width
    is_slot &= np.abs(across) < tyre.half_width + random.uniform(0.008, 0.02)
    is_sipe = np.abs((phase + 0.5) % 1 - 0.5) * pitch < 0.0005
    is_sipe &= np.abs(across) < 0.9 * tyre.half_width
    slot_mask = np.where(is_slot | is_sipe, 255, 0).astype(np.uint8)
    slot_distance = compute_signed_distance(slot_mask, tile_length / resolution)

    # Inner slots are shallower, so that they vanish first as the tread wears.
    inner_weight = np.clip((0.85 - np.abs(across) / tyre.half_width) * 4, 0, 1)
    unevenness = 0.0002 * np.sin(6 * math.pi * along / tile_length + across * 140)
    floor_height = blur_image(0.0012 * inner_weight + unevenness, 1)
    return np.dstack([groove_distance, slot_distance, floor_height]).astype(np.float32)
