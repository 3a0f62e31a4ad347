"""Shades reliefs and weathers the rubber. Results are log luminance at half the canvas size."""

import math
import random

import torch
from torch import Tensor
from torch.nn import functional

from training.markings.camera import rotate_points, sample_pixels
from training.markings.relief import HEIGHT_LEVELS_PER_PX, REFLECTANCE_LEVELS_PER_UNIT, ZERO_LEVEL
from training.markings.tensor_sampling import (
    sample_bernoulli,
    sample_log_uniform,
    sample_noise_field,
    sample_normal,
    sample_uniform,
)


def build_pixel_coordinates(images: Tensor) -> tuple[Tensor, Tensor]:
    x = torch.arange(0.5, images.shape[3])
    return x, torch.arange(0.5, images.shape[2])[:, None]


def compute_cast_shadow(height: Tensor, light_x: Tensor, light_y: Tensor) -> Tensor:
    """Returns occlusion in [0, 1] by the surface a few pixels towards the light."""
    distance_px = sample_uniform(height, 0.8, 3)
    x, y = build_pixel_coordinates(height)
    x, y = x + distance_px * light_x, y + distance_px * light_y
    occluder = sample_pixels(height, x / height.shape[3], y / height.shape[2])
    return (occluder - height - 0.4).clamp(0, 1)


def apply_parallax(surface: Tensor, height: Tensor) -> Tensor:
    """Shifts raised points as an oblique view does, which widens one wall of each stroke."""
    obliquity = sample_bernoulli(height, 0.4) * 0.25
    x, y = build_pixel_coordinates(height)
    x = x + obliquity * sample_normal(height, 1) * height
    y = y + obliquity * sample_normal(height, 1) * height
    return sample_pixels(surface, x / height.shape[3], y / height.shape[2])


def shade_relief(relief: Tensor) -> Tensor:
    height = (relief[:, :1].float() - ZERO_LEVEL) / HEIGHT_LEVELS_PER_PX
    padded = functional.pad(height / 2, (1, 1, 1, 1), mode="replicate")
    slope_x = padded[..., 1:-1, 2:] - padded[..., 1:-1, :-2]
    slope_y = padded[..., 2:, 1:-1] - padded[..., :-2, 1:-1]
    normal_z = torch.rsqrt(1 + slope_x.square() + slope_y.square())
    azimuth = sample_uniform(height, 0, 2 * math.pi)
    light_x, light_y = azimuth.cos(), azimuth.sin()
    incidence = -(light_x * slope_x + light_y * slope_y) * normal_z
    highlight = (incidence - sample_uniform(height, 0.1, 0.4)).clamp(0, 0.3)

    height, incidence, highlight, normal_z, reflectance = (
        functional.avg_pool2d(values, 2)
        for values in (height, incidence, highlight, normal_z, relief[:, 1:].float())
    )
    steepness = (1 - normal_z).clamp(min=0) ** 0.75
    cavity = (functional.avg_pool2d(height, 5, 1, 2) - height).clamp(-0.4, 1)

    # Diffuse light shows every edge alike; directional light shows only the edges across it.
    diffuse_angle = sample_uniform(height, -1, 1) * sample_uniform(height, 0.3, math.pi / 2)
    shading = diffuse_angle.cos() * incidence + 1.4 * diffuse_angle.sin() * steepness
    shading += sample_bernoulli(height, 0.4) * sample_uniform(height, 0, 4) * highlight
    shading += sample_bernoulli(height, 0.5) * sample_normal(height, 0.35) * cavity
    # A long light source, such as the horizon, affects opposite walls of a stroke alike.
    shading += sample_bernoulli(height, 0.25) * sample_normal(height, 0.7) * incidence.abs()
    shadow = compute_cast_shadow(height, light_x, light_y)
    shading -= sample_bernoulli(height, 0.25) * sample_uniform(height, 0.1, 0.9) * shadow
    shading *= (0.35 * sample_noise_field(height, 50, 130)).exp()
    shading += 1.5 * (reflectance - ZERO_LEVEL) / REFLECTANCE_LEVELS_PER_UNIT
    return apply_parallax(shading, height)


def sample_texture(images: Tensor, textures: Tensor, max_zoom: float) -> Tensor:
    """Returns a randomly rotated and scaled texture, mirror-tiled to the shape of `images`."""
    indices = torch.randint(len(textures), (len(images),))
    angle = sample_uniform(images, 0, 2 * math.pi) * sample_bernoulli(images, 0.7)
    scale = 2 / (sample_log_uniform(images, 0.7, max_zoom) * textures.shape[3])
    x, y = build_pixel_coordinates(images)
    x, y = x * scale + sample_normal(images, 1), y * scale + sample_normal(images, 1)
    grid = torch.stack(rotate_points(x, y, angle), dim=-1)[:, 0]
    return functional.grid_sample(
        textures[indices], grid, padding_mode="reflection", align_corners=False
    )


def weather_surface(shading: Tensor, rubber_textures: Tensor) -> Tensor:
    """Adds photographed rubber grain, streaks, mud, specks, cracks and shadow edges."""
    grain = sample_noise_field(shading, 1.4, 1.4)
    mottling = sample_noise_field(shading, random.uniform(2.5, 5), random.uniform(2.5, 7))
    patches = sample_noise_field(shading, random.uniform(8, 24), random.uniform(12, 60))
    zones = sample_noise_field(shading, 60, 140)
    streaks = sample_noise_field(shading, *random.choice([(2, 40), (4, 300), (30, 3)]))
    bands = sample_noise_field(shading, random.uniform(10, 40), 500)

    mud_density = patches + zones + 0.5 * mottling + 0.3 * grain
    mud = (2 * (mud_density - sample_uniform(shading, 1.1, 5))).clamp(0, 1)
    surface = shading * (1 - 0.6 * mud) + mud * (sample_normal(shading, 0.3) + 0.25 + 0.15 * grain)
    specks = (mottling + grain + 0.4 * zones - sample_uniform(shading, 2, 5)).clamp(0, 0.6)
    surface += specks * sample_uniform(shading, -1, 2.5)
    cracks = (1 - 9 * (patches + 0.25 * mottling).abs()).clamp(min=0) * (zones + 0.5).clamp(0, 1)
    surface -= sample_bernoulli(shading, 0.1) * sample_uniform(shading, 0.2, 0.9) * cracks
    surface += sample_log_uniform(shading, 0.008, 0.14) * grain * (1 + 0.6 * zones)
    surface += sample_log_uniform(shading, 0.004, 0.07) * mottling
    surface += sample_log_uniform(shading, 0.01, 0.2) * patches
    surface += sample_log_uniform(shading, 0.004, 0.08) * streaks
    surface += sample_log_uniform(shading, 0.05, 0.8) * bands
    surface += sample_log_uniform(shading, 0.008, 0.1) * sample_texture(
        shading, rubber_textures, 1.6
    )
    shadow = torch.sigmoid((zones + 0.1 * patches) * sample_log_uniform(shading, 3, 50))
    return surface - sample_bernoulli(shading, 0.2) * sample_uniform(shading, 0, 2) * shadow
