"""Batched geometric and photometric augmentation. Tensors are (batch, channel, y, x) in [0, 1]."""

import torch
from torch import Tensor
from torch.nn import functional

# Must equal the letterbox colour in analysis/wheel/letterbox.ts.
PADDING_LEVEL = 128 / 255


def sample_uniform(batch: Tensor, low: float, high: float, channel_count: int = 1) -> Tensor:
    return batch.new_empty((len(batch), channel_count, 1, 1)).uniform_(low, high)


def sample_flags(batch: Tensor, probability: float) -> Tensor:
    return (sample_uniform(batch, 0, 1) < probability).float()


def sample_smooth_field(batch: Tensor, cell_count: int) -> Tensor:
    cells = batch.new_empty((len(batch), 1, cell_count, cell_count)).uniform_()
    field: Tensor = functional.interpolate(cells, batch.shape[2:], mode="bicubic")
    return field.clamp(0, 1)


def create_coordinates(batch: Tensor) -> tuple[Tensor, Tensor]:
    """Returns broadcastable x and y coordinates from -1 to 1."""
    axis = torch.linspace(-1, 1, batch.shape[-1])
    return axis.view(1, 1, 1, -1), axis.view(1, 1, -1, 1)


def warp_batch(batch: Tensor, zoom: Tensor, max_angle: float, padding_mode: str) -> Tensor:
    x, y = create_coordinates(batch)
    mirror = 1 - 2 * sample_flags(batch, 0.5)
    x = mirror * (x + sample_uniform(batch, -0.1, 0.1)) / zoom * sample_uniform(batch, 0.92, 1.08)
    y = (y + sample_uniform(batch, -0.1, 0.1)) / zoom
    angle = sample_uniform(batch, -max_angle, max_angle)
    grid = torch.cat([x * angle.cos() - y * angle.sin(), x * angle.sin() + y * angle.cos()], 1)
    return functional.grid_sample(
        batch, grid.permute(0, 2, 3, 1), padding_mode=padding_mode, align_corners=False
    )


def reframe_batch(images: Tensor, masks: Tensor) -> tuple[Tensor, Tensor, Tensor]:
    """Returns the warped images and masks, and the coverage of a random letterboxed frame."""
    aspect_ratio = 1 - sample_flags(images, 0.55) * sample_uniform(images, 0.05, 0.44)
    distant_factor = 1 - sample_flags(images, 0.05) * sample_uniform(images, 0.3, 0.6)
    zoom = sample_uniform(images, 0.98, 1.35) * aspect_ratio.sqrt() * distant_factor
    layers = torch.cat([images, torch.ones_like(images[:, :1]), masks], 1)
    layers = warp_batch(layers, zoom, max_angle=0.06, padding_mode="zeros")
    x, y = create_coordinates(images)
    short_axis = torch.where(sample_flags(images, 0.65) > 0, x, y)
    frame = ((short_axis.abs() <= aspect_ratio) & (layers[:, 3:4] > 0.99)).float()
    return layers[:, :3], layers[:, 4:], frame


def blur_batch(images: Tensor, size: int) -> Tensor:
    return functional.avg_pool2d(images, size, 1, size // 2, count_include_pad=False)


def vary_appearance(images: Tensor) -> Tensor:
    """Imitates the tone curves, flare, focus and noise of different cameras."""
    grey = images.mean(1, keepdim=True)
    local_mean = functional.interpolate(
        functional.avg_pool2d(grey, 16), images.shape[2:], mode="bicubic"
    )
    local_contrast = sample_flags(images, 0.4) * sample_uniform(images, 0, 0.8)
    images = grey + (images - grey) * sample_uniform(images, 0, 1.9)
    images = images + local_contrast * (grey - local_mean) * (2.5 * grey).clamp(max=1)
    images = images * sample_uniform(images, 0.88, 1.12, 3) * sample_uniform(images, 0.7, 1.45)
    images = images * (1 + sample_uniform(images, 0, 0.9) * (sample_smooth_field(images, 4) - 0.5))
    black_level = sample_flags(images, 0.35) * sample_uniform(images, 0, 0.07)
    images = (images - black_level).clamp(0, 1) ** sample_uniform(images, -0.4, 0.35).exp()
    images = images * (1 - sample_flags(images, 0.08) * sample_uniform(images, 0.3, 0.7))

    flare = sample_flags(images, 0.3) * sample_uniform(images, 0, 0.7)
    flare = flare * (0.2 + 0.8 * sample_smooth_field(images, 3) ** 2)
    images = images + flare * (sample_uniform(images, 0.75, 1, 3) - images)
    images = images + sample_flags(images, 0.5) * sample_uniform(images, 0.02, 0.06, 3)

    images = images + torch.randn_like(images) * 0.035 * sample_uniform(images, 0, 1) ** 3
    images = torch.lerp(images, blur_batch(images, 5), sample_flags(images, 0.1))
    images = torch.lerp(images, blur_batch(images, 3), sample_uniform(images, -1.3, 1))
    return images.clamp(0, 1)
