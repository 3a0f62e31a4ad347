"""Turns a shaded surface into an 8-bit photo: surroundings, exposure, blur, noise and JPEG."""

import math
import random

import torch
from torch import Tensor
from torch.nn import functional

from training.markings.camera import Camera, rotate_points, sample_pixels
from training.markings.config import CANVAS_HEIGHT_PX, CANVAS_WIDTH_PX
from training.markings.lighting import sample_texture
from training.markings.tensor_sampling import sample_bernoulli, sample_log_uniform, sample_uniform

JPEG_BLOCK_PX = 8


def apply_lens_blur(photos: Tensor) -> Tensor:
    """Convolves each photo with its own anisotropic Gaussian, for defocus and camera shake."""
    offsets = torch.arange(-3.0, 4.0)
    along, across = rotate_points(offsets, offsets[:, None], sample_uniform(photos, 0, math.pi))
    sigma = 0.25 + sample_bernoulli(photos, 0.5) * sample_uniform(photos, 0, 0.6)
    shake = sample_bernoulli(photos, 0.15) * sample_uniform(photos, 0, 1)
    kernels = torch.exp(-0.5 * ((along / (sigma + shake)).square() + (across / sigma).square()))
    kernels /= kernels.sum((2, 3), keepdim=True)
    blurred = functional.conv2d(photos.transpose(0, 1), kernels, padding=3, groups=len(photos))
    return blurred.transpose(0, 1)


def apply_jpeg_quantisation(photos: Tensor) -> Tensor:
    index = torch.arange(JPEG_BLOCK_PX)
    basis = torch.cos((2 * index + 1) * index[:, None] * math.pi / (2 * JPEG_BLOCK_PX)) / 2
    basis[0] /= math.sqrt(2)
    transform = torch.kron(basis, basis)
    frequency = (index + index[:, None]).flatten()
    steps = sample_log_uniform(photos, 0.04, 0.45) * (10 + 1.2 * frequency.square()).clamp(max=105)
    blocks = functional.pixel_unshuffle(photos, JPEG_BLOCK_PX).permute(0, 2, 3, 1)
    blocks = ((blocks @ transform.T / steps).round() * steps) @ transform
    return functional.pixel_shuffle(blocks.permute(0, 3, 1, 2), JPEG_BLOCK_PX)


def compress_at_lower_resolution(photos: Tensor, resolution_factor: float) -> Tensor:
    """Models a small JPEG that the reader enlarges."""
    size = photos.shape[2:]
    reduced_size = [
        JPEG_BLOCK_PX * round(side * resolution_factor / JPEG_BLOCK_PX) for side in size
    ]
    reduced = functional.interpolate(photos, reduced_size, mode="bicubic", antialias=True)
    return functional.interpolate(apply_jpeg_quantisation(reduced), size, mode="bicubic")


def capture_photos(
    surface: Tensor, camera: Camera, scene_textures: Tensor, min_resolution_factor: float
) -> Tensor:
    canvas_x, canvas_y = camera.unproject_grid(1)
    x_fraction, y_fraction = canvas_x / CANVAS_WIDTH_PX, canvas_y / CANVAS_HEIGHT_PX
    contrast = sample_log_uniform(surface, 0.22, 1.5)
    rubber = contrast * sample_pixels(surface, x_fraction, y_fraction)
    is_outside = torch.maximum((x_fraction - 0.5).abs(), (y_fraction - 0.5).abs()) > 0.5
    surroundings = sample_texture(rubber, scene_textures, 3) * sample_uniform(rubber, 0.1, 0.8)
    surroundings += sample_uniform(rubber, -0.7, 0.6)
    log_luminance = torch.lerp(rubber, surroundings, is_outside * sample_bernoulli(rubber, 0.85))

    exposed = log_luminance.clamp(max=2).exp() * sample_uniform(rubber, 35, 125)
    return degrade_photos(exposed, min_resolution_factor)


def degrade_photos(photos: Tensor, min_resolution_factor: float) -> Tensor:
    """Adds blur, haze, noise, sharpening and JPEG artefacts."""
    mean = photos.mean((2, 3), keepdim=True)
    photos = apply_lens_blur(photos - mean) + mean
    photos += sample_bernoulli(photos, 0.3) * sample_uniform(photos, 0, 70)
    photos += sample_log_uniform(photos, 0.3, 2) * torch.randn_like(photos)
    detail = photos - functional.avg_pool2d(photos, 3, 1, 1, count_include_pad=False)
    photos += sample_bernoulli(photos, 0.6) * sample_uniform(photos, 0, 2) * detail
    photos = photos.clamp(0, 255)
    enlarged = compress_at_lower_resolution(photos, random.uniform(min_resolution_factor, 1))
    compressed = torch.lerp(
        apply_jpeg_quantisation(photos), enlarged, sample_bernoulli(photos, 0.35)
    )
    return compressed.round().clamp(0, 255)
