"""Regresses the tyre's deflection from values sampled on a polar grid around the predicted rim."""

import torch
from torch import Tensor, nn
from torch.nn import functional

# Angles are degrees from straight down, and radii are in rim radii. The masks are also sampled
# at the wheel's sides, where the sidewall has its unloaded height.
MASK_ANGLES = (-100, -70, -45, -30, -15, 0, 15, 30, 45, 70, 100)
MASK_RADII = tuple(0.88 * 1.04**index for index in range(20))
FEATURE_ANGLES = (-36, -18, 0, 18, 36)
FEATURE_RADII = (1.05, 1.25, 1.5)
SAMPLED_CHANNELS = 32
HIDDEN_UNIT_COUNT = 64


def create_polar_grid(angles: tuple[float, ...], radii: tuple[float, ...]) -> Tensor:
    """Returns the x and y coordinates, shape (2, radius, angle)."""
    radians = torch.tensor(angles).deg2rad()
    return torch.tensor(radii).view(1, -1, 1) * torch.stack([radians.sin(), radians.cos()])[:, None]


def place_grid_on_rim(grid: Tensor, rim: Tensor) -> Tensor:
    """Maps the unit circle to the ellipse with the moments of `rim`, keeping its lowest point."""
    size = int(rim.shape[-1])
    axis = (torch.arange(size, device=rim.device) + 0.5) * 2 / size - 1
    weights = (rim.clamp(0.4, 0.6) - 0.4) + 1e-7
    weights = weights / weights.sum((1, 2), keepdim=True)

    def compute_mean(values: Tensor) -> Tensor:
        return (weights * values).sum((1, 2), keepdim=True)

    x, y = axis.view(1, 1, -1), axis.view(1, -1, 1)
    centre_x, centre_y = compute_mean(x), compute_mean(y)
    deviation_y = (compute_mean((y - centre_y) ** 2) + 1e-6).sqrt()
    shear = compute_mean((x - centre_x) * (y - centre_y)) / deviation_y
    deviation_x = (compute_mean((x - centre_x) ** 2) - shear**2).clamp(min=1e-6).sqrt()
    # A uniform disc's radius is twice its standard deviation.
    grid_x = centre_x + 2 * (deviation_x * grid[0] + shear * grid[1])
    return torch.stack([grid_x, centre_y + 2 * deviation_y * grid[1]], 3)


class DeflectionHead(nn.Module):
    """Returns the sidewall's height ratio and the logarithm of its standard error."""

    def __init__(self, feature_channels: int, mask_count: int) -> None:
        super().__init__()
        self.mask_grid = nn.Buffer(create_polar_grid(MASK_ANGLES, MASK_RADII))
        self.feature_grid = nn.Buffer(create_polar_grid(FEATURE_ANGLES, FEATURE_RADII))
        self.encode_masks = nn.Sequential(
            nn.Flatten(),
            nn.Linear(mask_count * self.mask_grid[0].numel(), HIDDEN_UNIT_COUNT),
        )
        self.encode_features = nn.Sequential(
            nn.Conv2d(feature_channels, SAMPLED_CHANNELS, 1),
            nn.BatchNorm2d(SAMPLED_CHANNELS),
            nn.ReLU(),
            nn.Flatten(),
            nn.Linear(SAMPLED_CHANNELS * self.feature_grid[0].numel(), HIDDEN_UNIT_COUNT),
        )
        self.regress = nn.Sequential(nn.SiLU(), nn.Linear(HIDDEN_UNIT_COUNT, 2))

    def forward(self, probabilities: Tensor, feature_maps: list[Tensor]) -> Tensor:
        rim = probabilities[:, 0].detach()
        mask_grid = place_grid_on_rim(self.mask_grid, rim)
        feature_grid = place_grid_on_rim(self.feature_grid, rim)
        masks = functional.grid_sample(probabilities, mask_grid, align_corners=False)
        features = [
            functional.grid_sample(feature_map.float(), feature_grid, align_corners=False)
            for feature_map in feature_maps
        ]
        hidden = self.encode_masks(masks) + self.encode_features(torch.cat(features, 1))
        ratio_offset, log_error_offset = self.regress(hidden).float().unbind(1)
        # Centred on the dataset's mean and spread, so that the untrained head is well scaled.
        return torch.stack([0.7 + 0.25 * ratio_offset, log_error_offset - 2], 1)
