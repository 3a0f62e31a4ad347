"""A small network that estimates the tyre's deflection from a crop of the wheel's lower half."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.wheel.segmentation_network import create_layer

CROP_WIDTH, CROP_HEIGHT = 128, 64
# The crop reaches this many tyre radii to the left of, to the right of and below the centre.
CROP_SCALE = 1.15

AUXILIARY_STRIDE = 8


def create_crop_grids(transforms: Tensor) -> Tensor:
    """Returns `grid_sample` coordinates. Each 2x3 transform maps the unit circle onto a tyre."""
    x = torch.linspace(-CROP_SCALE, CROP_SCALE, CROP_WIDTH).view(1, 1, -1, 1)
    y = torch.linspace(0, CROP_SCALE, CROP_HEIGHT).view(1, -1, 1, 1)
    x_axis, y_axis, centre = transforms.view(-1, 1, 1, 2, 3).unbind(4)
    return centre + x * x_axis + y * y_axis


def sample_planes(pixels: Tensor, grids: Tensor, padding_level: float) -> Tensor:
    """Samples interleaved 8-bit `pixels` into planes in [0, 1]."""
    planes = pixels.permute(0, 3, 1, 2).float() - 255 * padding_level
    return functional.grid_sample(planes, grids, align_corners=False) / 255 + padding_level


class DeflectionNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.encoder = nn.Sequential(
            create_layer(3, 16, stride=2),
            create_layer(16, 32, stride=2),
            create_layer(32, 32),
            create_layer(32, 48, stride=2),
            create_layer(48, 48),
            create_layer(48, 48),
        )
        # Predicting coarse masks is an auxiliary task that speeds up training.
        self.mask_head = nn.Conv2d(48, 4, 1)
        self.regressor = nn.Sequential(
            create_layer(48, 64, stride=2),
            create_layer(64, 64),
            create_layer(64, 64, stride=2),
            nn.Flatten(),
            nn.Linear(64 * 4 * 2, 2),
        )

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Maps RGB in [0, 1] to the height ratio, its standard error and coarse mask logits."""
        # The logarithm spreads out the dark tones in which rubber meets shadow.
        levels = (images + 0.06).log()
        levels = levels - levels.mean((2, 3), keepdim=True)
        features = self.encoder(levels / (levels.abs().mean((1, 2, 3), keepdim=True) + 0.05))
        ratio_offset, error_offset = self.regressor(features).unbind(1)
        # Centred on the dataset's mean and spread, so that the untrained output is well scaled.
        height_ratio = 0.7 + 0.1 * ratio_offset
        standard_error = (0.3 * error_offset - 1.8).exp()
        return height_ratio, standard_error, self.mask_head(features)
