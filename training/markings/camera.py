"""Invertible random projections between canvas pixels and photo pixels."""

import math
from dataclasses import dataclass

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from training.markings.config import CANVAS_HEIGHT_PX, CANVAS_WIDTH_PX
from training.markings.tensor_sampling import (
    sample_bernoulli,
    sample_log_uniform,
    sample_normal,
    sample_uniform,
)


def rotate_points(x: Tensor, y: Tensor, angle: Tensor) -> tuple[Tensor, Tensor]:
    cosine, sine = angle.cos(), angle.sin()
    return x * cosine - y * sine, x * sine + y * cosine


@dataclass(frozen=True)
class Camera:
    """Bends the canvas around a signed `radius`, then shears, scales and rotates it.

    Each tensor has shape (batch, 1, 1, 1).
    """

    photo_height: int
    photo_width: int
    centre_x: Tensor
    radius: Tensor
    shear: Tensor
    scale_x: Tensor
    scale_y: Tensor
    rotation: Tensor

    def project_points(self, canvas_x: Tensor, canvas_y: Tensor) -> tuple[Tensor, Tensor]:
        angle = (canvas_x - self.centre_x) / self.radius
        distance = self.radius - (canvas_y - CANVAS_HEIGHT_PX / 2)
        x, y = distance * angle.sin(), self.radius - distance * angle.cos()
        x, y = rotate_points((x + self.shear * y) * self.scale_x, y * self.scale_y, self.rotation)
        return x + self.photo_width / 2, y + self.photo_height / 2

    def unproject_grid(self, stride_px: int) -> tuple[Tensor, Tensor]:
        """Returns the canvas coordinates of the centre of each `stride_px` cell of the photo."""
        columns = torch.arange(stride_px / 2, self.photo_width, stride_px)
        rows = torch.arange(stride_px / 2, self.photo_height, stride_px)[:, None]
        x, y = rotate_points(
            columns - self.photo_width / 2, rows - self.photo_height / 2, -self.rotation
        )
        y = y / self.scale_y
        sine, cosine = (x / self.scale_x - self.shear * y) / self.radius, 1 - y / self.radius
        canvas_x = self.centre_x + self.radius * torch.atan2(sine, cosine)
        return canvas_x, CANVAS_HEIGHT_PX / 2 + self.radius * (1 - torch.hypot(sine, cosine))


def sample_strip_camera(images: Tensor) -> Camera:
    """Models a sidewall that was unwrapped with imperfect wheel geometry."""
    scale = sample_uniform(images, 0.46, 0.49)
    return Camera(
        photo_height=192,
        photo_width=640,
        centre_x=torch.full_like(scale, CANVAS_WIDTH_PX / 2),
        radius=sample_log_uniform(images, 14000, 40000) * (2 * sample_bernoulli(images, 0.5) - 1),
        shear=sample_normal(images, 0.04),
        scale_x=scale,
        scale_y=sample_uniform(images, 0.48, 0.52),
        rotation=sample_uniform(images, -0.03, 0.03),
    )


def sample_close_up_camera(images: Tensor) -> Camera:
    scale = sample_log_uniform(images, 0.4, 0.7)
    is_rotated = sample_bernoulli(images, 0.55)
    is_oblique = sample_bernoulli(images, 0.25)
    return Camera(
        photo_height=224,
        photo_width=288,
        centre_x=sample_uniform(images, 0.2, 0.78) * CANVAS_WIDTH_PX,
        radius=sample_log_uniform(images, 380, 16000) * (2 * sample_bernoulli(images, 0.92) - 1),
        shear=sample_normal(images, 0.1) + is_oblique * sample_normal(images, 0.35),
        scale_x=scale * sample_log_uniform(images, 0.75, 1.2) * (1 - 0.2 * is_oblique),
        scale_y=scale,
        rotation=sample_normal(images, 0.1)
        + is_rotated * sample_uniform(images, -math.pi, math.pi),
    )


def sample_pixels(images: Tensor, x_fraction: Tensor, y_fraction: Tensor) -> Tensor:
    """Samples `images` at coordinates in [0, 1], replicating the border outside that range."""
    shape = np.broadcast_shapes(x_fraction.shape, y_fraction.shape)
    coordinates = [(2 * fraction - 1).expand(shape) for fraction in (x_fraction, y_fraction)]
    grid = torch.stack(coordinates, dim=-1)[:, 0]
    return functional.grid_sample(images, grid, padding_mode="border", align_corners=False)
