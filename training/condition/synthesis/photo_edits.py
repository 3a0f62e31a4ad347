"""Adds or removes a defect in a real photo, so that both labels occur on the same tyre."""

import math

import cv2
import numpy as np
from numpy.random import Generator

from training.condition.imaging import (
    FloatImage,
    as_float_image,
    blur_image,
    convert_to_float,
    create_coordinate_grid,
    resize_image,
)
from training.condition.photos import Box
from training.rendering.random_wheel import sample_log_uniform


def add_bulge(image: FloatImage, rng: Generator) -> tuple[FloatImage, Box]:
    """Displaces and shades the rubber as a smooth dome would."""
    height, width = image.shape
    size = np.array([width, height])
    centre = rng.uniform(0.3, 0.7, 2) * size
    radii = rng.uniform(0.1, 0.22) * math.sqrt(image.size) * rng.uniform(0.75, 1.3, 2)
    x, y = create_coordinate_grid(image.shape)
    offset_x, offset_y = (x - float(centre[0])) / radii[0], (y - float(centre[1])) / radii[1]
    dome = np.exp(-((offset_x**2 + offset_y**2) ** rng.uniform(1, 1.7)))

    parallax = rng.normal(0, 0.2, 2)
    magnification = rng.uniform(0.05, 0.3)
    source_x = x - dome * radii[0] * (parallax[0] + magnification * offset_x)
    source_y = y - dome * radii[1] * (parallax[1] + magnification * offset_y)
    source_map = as_float_image(source_x), as_float_image(source_y)
    displaced = cv2.remap(image, *source_map, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REFLECT)

    light_angle = rng.uniform(0, math.tau)
    slope_y, slope_x = np.gradient(dome * radii.mean())
    lit_slope = slope_x * math.cos(light_angle) + slope_y * math.sin(light_angle)
    highlight = rng.uniform(0, 0.5) * np.clip(lit_slope, 0, 1) ** 3
    shading = np.exp(rng.uniform(0.2, 0.55) * lit_slope) + highlight
    box = Box("bulge", *((centre - radii) / size), *((centre + radii) / size))
    return as_float_image(displaced * shading), box


def add_cracks(image: FloatImage, area: Box, rng: Generator) -> tuple[FloatImage, Box]:
    """Draws a field of jagged, tapered and roughly parallel cracks inside `area`."""
    height, width = image.shape
    canvas_size = 2 * np.array([width, height])
    canvas = np.zeros(canvas_size[::-1], np.uint8)
    direction = rng.uniform(0, math.tau)
    segment_length = sample_log_uniform(rng, 0.002, 0.008) * math.sqrt(canvas.size)
    for _ in range(int(sample_log_uniform(rng, 25, 200))):
        point = rng.uniform([area.left, area.top], [area.right, area.bottom]) * canvas_size
        segment_count = int(rng.integers(5, 22))
        max_thickness = rng.uniform(0.2, 0.7) * segment_length
        for index in range(segment_count):
            angle = direction + rng.normal(0, 0.55)
            next_point = point + segment_length * np.array([math.cos(angle), math.sin(angle)])
            taper = math.sin(math.pi * (index + 0.5) / segment_count)
            start, end = point.astype(int).tolist(), next_point.astype(int).tolist()
            cv2.line(canvas, start, end, (140 + 115 * taper,), max(1, round(max_thickness * taper)))
            point = next_point

    cracks = blur_image(resize_image(convert_to_float(canvas), width, height), 0.5)
    lit_edge = np.roll(cracks, rng.choice([-1, 1], 2), axis=(0, 1)) * (1 - cracks)
    shading = 1 - rng.uniform(0.45, 0.9) * cracks + rng.uniform(0, 0.35) * lit_edge
    box = Box("cracked", area.left, area.top, area.right, area.bottom)
    return as_float_image(image * shading), box


def replace_tread(image: FloatImage, area: Box, tread: FloatImage) -> FloatImage:
    """Replaces the detail inside `area` with that of `tread`, keeping the scene's lighting."""
    height, width = image.shape
    rows = slice(round(area.top * height), round(area.bottom * height))
    columns = slice(round(area.left * width), round(area.right * width))
    area_height, area_width = image[rows, columns].shape
    if (area_height > area_width) != (tread.shape[0] > tread.shape[1]):
        tread = np.ascontiguousarray(tread.T)
    tread = resize_image(tread, area_width, area_height)

    sigma_px = min(area_width, area_height) / 7
    replaced = image.copy()
    lighting = blur_image(image[rows, columns], sigma_px)
    replaced[rows, columns] = lighting * (tread + 0.02) / (blur_image(tread, sigma_px) + 0.02)
    mask = np.zeros_like(image)
    mask[rows, columns] = 1
    opacity = np.clip(2 * blur_image(mask, sigma_px / 5) - 1, 0, 1)
    return as_float_image(image + (replaced - image) * opacity)
