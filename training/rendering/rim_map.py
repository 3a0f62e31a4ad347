"""Generates the face of an alloy wheel, a steel wheel or a trim. Radii are in rim radii."""

import math
from dataclasses import dataclass

import numpy as np

from training.rendering.drawing import blur_image, compute_signed_distance, fill_polygon
from training.rendering.scene import ByteImage, FloatImage


@dataclass(frozen=True)
class Spoke:
    """A strip between two radii. Each pair holds its inner and its outer value."""

    radii: tuple[float, float]
    angles: tuple[float, float]
    half_widths: tuple[float, float]
    bend: float = 0.0


@dataclass(frozen=True)
class Vent:
    """An elliptical opening in a solid face."""

    radius: float
    radial_half_size: float
    tangential_half_size: float
    skew: float = 0.0


@dataclass(frozen=True)
class RimDesign:
    # `spokes` and `vents` describe one sector, repeated `sector_count` times.
    sector_count: int
    spokes: tuple[Spoke, ...] = ()
    vents: tuple[Vent, ...] = ()
    hub_radius: float = 0.35
    outer_ring_radius: float = 0.9
    # Height above the lip in metres, at evenly spaced radii from the centre to the edge.
    profile: tuple[float, ...] = (-0.014, -0.014, -0.006, 0.002, 0.002, -0.003, -0.008)
    spoke_relief: float = 0.0
    cap_radius: float = 0.14
    lug_count: int = 5


def fill_sectors(mask: ByteImage, outline: np.ndarray, sector_count: int, value: int) -> None:
    """Fills `outline`, given as complex points, once in each sector."""
    for sector_index in range(sector_count):
        points = outline * np.exp(2j * math.pi * sector_index / sector_count)
        pixels = (np.column_stack([points.real, points.imag]) + 1) * mask.shape[0] / 2 - 0.5
        fill_polygon(mask, pixels, value)


def compute_spoke_outline(spoke: Spoke) -> np.ndarray:
    progress = np.linspace(0, 1, 20)
    start, end = np.multiply(spoke.radii, np.exp(1j * np.array(spoke.angles)))
    sideways = 1j * (end - start) / abs(end - start)
    centre = start + (end - start) * progress + sideways * spoke.bend * np.sin(math.pi * progress)
    fillet = 0.025 * (2 * progress - 1) ** 6
    offset = sideways * (np.interp(progress, (0, 1), spoke.half_widths) + fillet)
    return np.concatenate([centre + offset, (centre - offset)[::-1]])


def compute_vent_outline(vent: Vent) -> np.ndarray:
    angles = np.linspace(0, 2 * math.pi, 48)
    radial = vent.radial_half_size * np.cos(angles)
    tangential = vent.tangential_half_size * np.sin(angles) + vent.skew * radial
    return np.asarray((vent.radius + radial) * np.exp(1j * tangential / vent.radius))


def generate_rim_map(design: RimDesign, rim_radius: float, resolution: int) -> FloatImage:
    """Returns distance to the metal and its height in metres, cap coverage and recess shade."""
    axis = (np.arange(resolution, dtype=np.float32) + 0.5) * 2 / resolution - 1
    radius = np.hypot(axis[None, :], axis[:, None])
    angle = np.arctan2(axis[:, None], axis[None, :])
    pixel_size = 2 * rim_radius / resolution

    spokes = np.zeros((resolution, resolution), np.uint8)
    for spoke in design.spokes:
        fill_sectors(spokes, compute_spoke_outline(spoke), design.sector_count, 255)
    metal = spokes.copy()
    metal[(radius < design.hub_radius) | (radius > design.outer_ring_radius)] = 255
    for vent in design.vents:
        fill_sectors(metal, compute_vent_outline(vent), design.sector_count, 0)

    knot_position = np.minimum(radius, 1) * (len(design.profile) - 1)
    eased_position = knot_position - np.sin(2 * math.pi * knot_position) / (2 * math.pi) * 0.5
    height = np.interp(eased_position, np.arange(len(design.profile)), design.profile)
    spoke_weight = np.clip(0.5 - compute_signed_distance(spokes, pixel_size) / 0.014, 0, 1)
    height -= design.spoke_relief * (1 - spoke_weight) * np.clip((radius - 0.3) * 8, 0, 1)

    cap = np.clip((design.cap_radius - radius) * 100, 0, 1)
    height += 0.03 * design.cap_radius * np.clip(1 - (radius / design.cap_radius) ** 4, 0, 1)
    shade = np.exp(-(((radius - design.cap_radius) / 0.005) ** 2))
    shade += 0.7 * (np.abs(radius - 0.075) < 0.012)
    if design.lug_count > 0:
        sector_angle = 2 * math.pi / design.lug_count
        lug_angle = angle % sector_angle - sector_angle / 2
        lug_distance = np.hypot(radius * np.cos(lug_angle) - 0.25, radius * np.sin(lug_angle))
        recess = np.clip((0.062 - lug_distance) * 70, 0, 1)
        bolt = np.clip((0.038 - lug_distance) * 90, 0, 1)
        height += 0.005 * bolt - 0.009 * recess
        shade += 0.95 * recess - 0.5 * bolt

    # Smoothing removes raster steps and the profile's knots, which reflections would reveal.
    distance = blur_image(compute_signed_distance(metal, pixel_size), resolution / 350)
    height = blur_image(height, resolution / 400)
    return np.dstack([distance, height, cap, np.clip(shade, 0, 1)]).astype(np.float32)
