"""Summer, winter, all-terrain and sport tread maps for the renderer, with uneven wear.

Lengths are metres. Every cut goes in the map's slot channel, whose floor height varies by texel.
"""

import math

import numpy as np
from numpy.random import Generator

from training.condition.imaging import FloatImage, as_float_image
from training.rendering.scene import Tyre
from training.rendering.tread_map import TREAD_SHOULDER_MARGIN, TREAD_TILE_COUNT

RESOLUTION = 448
NEW_TREAD_DEPTH = 0.008
STYLE_PROBABILITIES = {"summer": 0.5, "winter": 0.17, "all-terrain": 0.21, "sport": 0.12}
# Upper bounds are exclusive.
GROOVE_COUNT_RANGES = {"summer": (3, 5), "winter": (2, 5), "all-terrain": (2, 5), "sport": (1, 4)}
PITCH_COUNT_RANGES = {"summer": (6, 12), "winter": (6, 11), "all-terrain": (4, 9), "sport": (3, 7)}


def compute_triangle_wave(phase: FloatImage) -> FloatImage:
    """Returns the distance from `phase` to the nearest half-integer, from 0 to 0.5."""
    return as_float_image(np.abs(phase - np.floor(phase) - 0.5))


def measure_cuts(
    style: str,
    along: FloatImage,
    across: FloatImage,
    pitch: float,
    half_width: float,
    rng: Generator,
) -> list[FloatImage]:
    """Returns signed distances to the grooves, the lateral slots and the sipes."""
    is_summer = style == "summer"
    groove_count = int(rng.integers(*GROOVE_COUNT_RANGES[style]))
    spacing = 2 * half_width * rng.uniform(0.38, 0.56) / max(1.5, groove_count - 1)
    centres = (np.arange(groove_count) - (groove_count - 1) / 2) * spacing
    zigzag = rng.choice([0, 0, 0, 0.012]) if is_summer else rng.uniform(0, 0.028)
    offset = float(zigzag) * (compute_triangle_wave(along / pitch) - 0.25)
    grooves = np.min(
        [
            np.abs(across + offset - float(centre)) - rng.uniform(0.0028, 0.006)
            for centre in centres
        ],
        axis=0,
    )

    rib_index = np.searchsorted(centres, across + offset)

    def sample_by_rib(low: float, high: float) -> FloatImage:
        return as_float_image(as_float_image(rng.uniform(low, high, groove_count + 1))[rib_index])

    is_shoulder = (rib_index == 0) | (rib_index == groove_count)
    if style in ("winter", "sport") and rng.random() < 0.7:
        sweep = rng.uniform(0.1, 0.3) * np.sqrt(np.abs(across) + 0.01)
    else:
        slant = sample_by_rib(-1.1, 1.1) * as_float_image(1 - 0.7 * is_shoulder)
        sweep = slant * across + rng.uniform(-3, 3) * across**2 + sample_by_rib(0, pitch)
    if style == "all-terrain":
        sweep += rng.uniform(0, 0.02) * compute_triangle_wave(across / rng.uniform(0.025, 0.06))
    phase = as_float_image((along + sweep) / pitch)

    slot_half_width = rng.uniform(0.0015, 0.003) if is_summer else rng.uniform(0.002, 0.005)
    inner_half_width = sample_by_rib(0.0006, 0.0024) if is_summer else slot_half_width
    slots = compute_triangle_wave(phase) * pitch
    slots -= np.where(is_shoulder, slot_half_width, inner_half_width)
    slots = np.maximum(slots, np.abs(across) - half_width - rng.uniform(0.006, 0.02))
    # Notches start at a groove and end inside the rib.
    has_notches = style != "winter" and rng.random() < 0.45
    notch_length = sample_by_rib(0.002, 0.02) + is_shoulder if has_notches else 1
    slots = np.maximum(slots, grooves - notch_length)
    # Closed slots stop short of the grooves.
    if style == "sport" or rng.random() < 0.25:
        slots = np.maximum(slots, sample_by_rib(-0.004, 0.01) - grooves)

    sipe_count = int(rng.integers(3, 6)) if style == "winter" else 2
    waviness = 0 if is_summer else rng.uniform(0, 0.6)
    sipe_phase = (phase + 0.5) * sipe_count + 0.5 + waviness * compute_triangle_wave(across / 0.007)
    sipes = compute_triangle_wave(as_float_image(sipe_phase)) * pitch / sipe_count
    sipes = np.maximum(sipes - rng.uniform(0.0004, 0.0007), np.abs(across) - 0.92 * half_width)
    if style != "winter":
        has_no_sipes = sample_by_rib(0, 1) < (1 if style == "sport" else 0.3)
        sipes = np.maximum(sipes, grooves - notch_length) + 0.01 * has_no_sipes
    return [as_float_image(distances) for distances in (grooves, slots, sipes)]


def generate_worn_tread_map(tyre: Tyre, wear_profile: FloatImage, rng: Generator) -> FloatImage:
    """`wear_profile` is the depth of rubber lost at evenly spaced points across the tread."""
    tile_length = math.tau * tyre.outer_radius / TREAD_TILE_COUNT
    half_span = tyre.half_width + TREAD_SHOULDER_MARGIN
    turn = np.linspace(0, math.tau, RESOLUTION, endpoint=False, dtype=np.float32)[np.newaxis]
    along = as_float_image(turn / math.tau * tile_length + 0.005 * np.sin(turn))
    across = np.linspace(-half_span, half_span, RESOLUTION, dtype=np.float32)[:, np.newaxis]
    style = str(rng.choice(list(STYLE_PROBABILITIES), p=list(STYLE_PROBABILITIES.values())))
    pitch = tile_length / int(rng.integers(*PITCH_COUNT_RANGES[style]))
    grooves, slots, sipes = measure_cuts(style, along, across, pitch, tyre.half_width, rng)

    # Sipes and slots are moulded shallower than grooves, so they disappear first.
    slot_floor = np.where(slots < 0.001, rng.uniform(0.0003, 0.0025), rng.uniform(0.001, 0.003))
    floor_height = np.where(grooves < 0.001, 0, slot_floor)
    position = across / tyre.half_width
    wear = np.interp(position, np.linspace(-0.8, 0.8, len(wear_profile)), wear_profile)
    contact_weight = np.clip((1.12 - np.abs(position)) * 5, 0, 1)
    unevenness = 0.0003 * np.sin(2 * turn + across * rng.uniform(20, 150))
    floor_height = floor_height + (wear + unevenness) * contact_weight
    cuts = np.minimum(grooves, np.minimum(slots, sipes))
    return as_float_image(np.dstack([np.ones_like(cuts), cuts, floor_height]))
