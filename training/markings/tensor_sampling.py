"""Random values and fields for each image of a (batch, 1, height, width) tensor."""

import math

import torch
from torch import Tensor
from torch.nn import functional


def sample_uniform(images: Tensor, low: float, high: float) -> Tensor:
    return torch.empty(len(images), 1, 1, 1).uniform_(low, high)


def sample_log_uniform(images: Tensor, low: float, high: float) -> Tensor:
    return sample_uniform(images, math.log(low), math.log(high)).exp()


def sample_normal(images: Tensor, deviation: float) -> Tensor:
    return torch.empty(len(images), 1, 1, 1).normal_(0, deviation)


def sample_bernoulli(images: Tensor, probability: float) -> Tensor:
    return torch.empty(len(images), 1, 1, 1).bernoulli_(probability)


def sample_noise_field(images: Tensor, cell_height_px: float, cell_width_px: float) -> Tensor:
    """Returns smooth noise with the shape of `images` and a standard deviation near 0.7."""
    batch_size, _, height, width = images.shape
    shape = (batch_size, 1, int(height / cell_height_px) + 2, int(width / cell_width_px) + 2)
    cells = torch.randn(shape)
    return functional.interpolate(cells, (height, width), mode="bilinear", align_corners=True)
