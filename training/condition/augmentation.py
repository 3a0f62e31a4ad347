"""Label-preserving changes to greyscale crops.

In the training photos dust, exposure, sharpness and chalk marks correlate with the label. Each is
randomised here for every label, so that the network cannot use it.
"""

import cv2
import numpy as np
from numpy.random import Generator

from training.condition.imaging import (
    FloatImage,
    as_float_image,
    blur_image,
    convert_to_pixels,
    create_noise,
    resize_image,
)
from training.condition.photos import Pixels
from training.rendering.random_wheel import sample_log_uniform


def add_dust(image: FloatImage, rng: Generator) -> FloatImage:
    """Deposits patchy dust either in the grooves or on the raised surfaces."""
    surroundings = blur_image(image, 16)
    relative_darkness = 1 - blur_image(image, 1) / (surroundings + 0.02)
    groove_mask = np.clip(relative_darkness * 2.5, 0, 1)
    affinity = groove_mask * 0.8 if rng.random() < 0.4 else 1 - groove_mask
    patches = 1 + rng.uniform(0, 0.5) * create_noise(rng, image.shape, rng.uniform(15, 120))
    grain = rng.uniform(0, 0.3) * create_noise(rng, image.shape, rng.uniform(1, 5))
    opacity = np.clip(rng.uniform(0.15, 0.75) * affinity * (patches + grain), 0, 0.85)
    dust = surroundings * rng.uniform(1, 1.5) + rng.uniform(0.03, 0.2)
    return as_float_image(image + (dust - image) * opacity)


def add_abrasion(image: FloatImage, rng: Generator) -> FloatImage:
    grain = rng.uniform(0, 0.1) * create_noise(rng, image.shape, rng.uniform(1, 3))
    mottling = rng.uniform(0, 0.06) * create_noise(rng, image.shape, rng.uniform(4, 20))
    return as_float_image(image * (1 + grain + mottling))


def add_mud(image: FloatImage, rng: Generator) -> FloatImage:
    splashes = create_noise(rng, image.shape, sample_log_uniform(rng, 2, 50))
    roughness = 0.35 * create_noise(rng, image.shape, 3)
    mask = np.clip((splashes + roughness - rng.uniform(1.1, 2.4)) * 3, 0, 1)
    return as_float_image(image + mask * rng.uniform(0.2, 0.9) * (0.1 + 0.5 * image))


def add_grit(image: FloatImage, rng: Generator) -> FloatImage:
    """Scatters the light stones and dark pits that a tread collects on the road."""
    particles = create_noise(rng, image.shape, rng.uniform(1.5, 5))
    particles *= 1 + 0.15 * create_noise(rng, image.shape, 60)
    stones = np.clip(particles - rng.uniform(2, 3), 0, 0.5)
    pits = np.clip(-particles - rng.uniform(1.8, 3), 0, 0.5)
    return as_float_image(image * (1 + rng.uniform(0, 2) * stones - rng.uniform(0, 1) * pits))


def add_strokes(image: FloatImage, rng: Generator) -> FloatImage:
    """Draws chalk marks or light scuffs."""
    mask = np.zeros(image.shape, np.uint8)
    side = image.shape[0]
    thickness_px = int(sample_log_uniform(rng, 1, 12))
    for _ in range(rng.integers(1, 5)):
        x, y, radius_x, radius_y = (int(value) for value in rng.integers(side // 16, side, 4))
        axes = (radius_x // 2, radius_y // 2)
        rotation, arc = rng.uniform(20, 360, 2)
        cv2.ellipse(mask, (x, y), axes, rotation, 0, arc, (255,), thickness_px, cv2.LINE_AA)
    coverage = np.clip(rng.uniform(0.1, 0.6) + 0.2 * create_noise(rng, image.shape, 2), 0, 1)
    return as_float_image(image + (0.85 - image) * coverage * as_float_image(mask) / 255)


def add_shadow(image: FloatImage, rng: Generator) -> FloatImage:
    outline = create_noise(rng, image.shape, rng.uniform(120, 300))
    mask = np.clip(outline * sample_log_uniform(rng, 2, 40), 0, 1)
    return as_float_image(image * (1 - rng.uniform(0.2, 0.65) * mask))


def vary_exposure(image: FloatImage, rng: Generator) -> FloatImage:
    illumination = 1 + rng.uniform(0, 0.18) * create_noise(rng, image.shape, 200)
    toned = np.clip(image, 1e-3, 1) ** sample_log_uniform(rng, 0.6, 1.6)
    gain = (rng.uniform(0.2, 0.55) / (float(toned.mean()) + 0.02)) ** rng.random()
    haze = rng.uniform(0, 0.3) if rng.random() < 0.3 else 0
    return as_float_image(toned * illumination * (gain * (1 - haze)) + haze * 0.7)


def reduce_resolution(image: FloatImage, factor: float) -> FloatImage:
    height, width = image.shape[:2]
    reduced = resize_image(image, round(width * factor), round(height * factor))
    return resize_image(reduced, width, height)


def sharpen_image(image: FloatImage, rng: Generator) -> FloatImage:
    detail = image - blur_image(image, rng.uniform(0.8, 2))
    return as_float_image(image + rng.uniform(0.3, 1.5) * detail)


def dim_image(image: FloatImage, rng: Generator) -> FloatImage:
    return as_float_image(image * rng.uniform(0.25, 0.6))


def add_sensor_noise(image: FloatImage, rng: Generator) -> FloatImage:
    amplitude = sample_log_uniform(rng, 0.005, 0.05) * float(image.mean())
    return as_float_image(image + amplitude * create_noise(rng, image.shape, 1))


def compress_as_jpeg(pixels: Pixels, quality: int) -> Pixels:
    _, encoded = cv2.imencode(".jpg", pixels, [cv2.IMWRITE_JPEG_QUALITY, quality])
    return np.asarray(cv2.imdecode(encoded, cv2.IMREAD_UNCHANGED), dtype=np.uint8)


SCENE_EFFECT_PROBABILITIES = {
    add_dust: 0.5,
    add_abrasion: 0.35,
    add_mud: 0.2,
    add_grit: 0.25,
    add_strokes: 0.15,
    add_shadow: 0.2,
    vary_exposure: 0.9,
}
CAMERA_EFFECT_PROBABILITIES = {sharpen_image: 0.3, dim_image: 0.2, add_sensor_noise: 0.5}


def augment_crop(crop: FloatImage, min_resolution_factor: float, rng: Generator) -> Pixels:
    for apply_effect, probability in SCENE_EFFECT_PROBABILITIES.items():
        if rng.random() < probability:
            crop = apply_effect(crop, rng)
    if rng.random() < 0.5:
        crop = reduce_resolution(crop, rng.uniform(min_resolution_factor, 1))
    for apply_effect, probability in CAMERA_EFFECT_PROBABILITIES.items():
        if rng.random() < probability:
            crop = apply_effect(crop, rng)
    pixels = convert_to_pixels(crop)
    return compress_as_jpeg(pixels, int(rng.integers(45, 95))) if rng.random() < 0.4 else pixels
