"""Cuts recogniser inputs out of photos, with the geometric errors that the detector makes."""

import torch
from torch import Tensor
from torch.nn import functional

from training.markings.camera import Camera, sample_pixels
from training.markings.config import CAP_HEIGHT_PX, CROP_HEIGHT_PX, CROP_WIDTH_PX
from training.markings.tensor_sampling import sample_bernoulli, sample_normal, sample_uniform

SUPERSAMPLING = 2


def extract_crops(photos: Tensor, camera: Camera, windows: Tensor) -> Tensor:
    """Returns a crop for each row of `windows`, which has shape (batch, crop count, 4)."""
    centre_x, centre_y, width, cap_height = windows.view(-1, 4, 1, 1).chunk(4, dim=1)
    row_count, column_count = SUPERSAMPLING * CROP_HEIGHT_PX, SUPERSAMPLING * CROP_WIDTH_PX
    along = torch.linspace(-0.5, 0.5, column_count)
    across = torch.linspace(-0.5, 0.5, row_count)[:, None]

    zoom = (sample_normal(width, 0.11) + sample_normal(width, 0.14) * along).exp()
    wave = torch.sin(sample_uniform(width, 2, 9) * along + sample_uniform(width, 0, 6.3))
    drift = sample_normal(width, 0.06) + sample_normal(width, 0.09) * wave
    canvas_y = centre_y + cap_height * (across * zoom * CROP_HEIGHT_PX / CAP_HEIGHT_PX + drift)
    shear = sample_normal(width, 0.017) + sample_bernoulli(width, 0.2) * sample_normal(width, 0.05)
    canvas_x = centre_x + width * (along + shear * across)

    stacked_shape = (len(photos), 1, -1, column_count)
    x, y = camera.project_points(canvas_x.view(stacked_shape), canvas_y.view(stacked_shape))
    crops = sample_pixels(photos, x / camera.photo_width, y / camera.photo_height)
    return functional.avg_pool2d(crops.view(-1, 1, row_count, column_count), SUPERSAMPLING)
