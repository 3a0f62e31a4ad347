"""Dense targets and the loss of the text line detector."""

from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from training.markings.camera import Camera
from training.markings.config import STRIDE_PX

MIN_CAP_HEIGHT_PX = 7
MAX_CAP_HEIGHT_PX = 60
MAX_FINE_PRINT_HEIGHT_PX = 5.5


class DetectorTargets(NamedTuple):
    is_centre: Tensor
    is_ignored: Tensor
    is_marking: Tensor
    # The channels that follow the two logits in `TextDetector`'s output.
    geometry: Tensor


def build_detector_targets(lines: Tensor, camera: Camera) -> DetectorTargets:
    """`lines` is a batch of `Sample.lines`."""
    canvas_x, canvas_y = camera.unproject_grid(STRIDE_PX)
    left, right, centre_y, cap_height = lines[..., :4, None, None].unbind(2)
    half_band = torch.maximum(0.22 * cap_height, 0.65 * STRIDE_PX / camera.scale_y)
    distances = (canvas_y - centre_y).abs() / half_band
    distances = distances.masked_fill((canvas_x <= left) | (canvas_x >= right), 1e3)
    distance, line_index = distances.min(1, keepdim=True)
    batch_index = torch.arange(len(lines)).view(-1, 1, 1)
    nearest_lines = lines[batch_index, line_index[:, 0]].permute(0, 3, 1, 2)
    centre_y, cap_height, pitch, is_marking = nearest_lines[:, 2:].chunk(4, dim=1)

    origin = torch.cat(camera.project_points(canvas_x, centre_y), 1)
    advance = torch.cat(camera.project_points(canvas_x + 4, centre_y), 1) - origin
    descent = torch.cat(camera.project_points(canvas_x, centre_y + cap_height), 1) - origin
    advance_px = advance.norm(dim=1, keepdim=True).clamp(min=1e-3)
    cosine, sine = (advance / advance_px).chunk(2, dim=1)
    height_px = (cosine * descent[:, 1:] - sine * descent[:, :1]).clamp(min=1)
    geometry = [
        height_px.log(),
        (pitch * advance_px / 4).clamp(min=1).log(),
        (centre_y - canvas_y) / cap_height.clamp(min=1),
        cosine.square() - sine.square(),
        2 * sine * cosine,
    ]
    is_in_range = (height_px >= MIN_CAP_HEIGHT_PX) & (height_px <= MAX_CAP_HEIGHT_PX)
    is_ignored = (distance < 1.5) & ~is_in_range & (height_px > MAX_FINE_PRINT_HEIGHT_PX)
    return DetectorTargets(
        (distance < 1) & is_in_range, is_ignored, is_marking, torch.cat(geometry, 1)
    )


def compute_detector_loss(outputs: Tensor, targets: DetectorTargets) -> Tensor:
    is_centre = targets.is_centre.float()
    # Small lines cover few cells, so each of their cells weighs more.
    cell_weights = is_centre * (20 / targets.geometry[:, :1].exp()).clamp(0.5, 2)
    total_weight = cell_weights.sum().clamp(min=1)
    centre_loss = functional.binary_cross_entropy_with_logits(
        outputs[:, :1], is_centre, ~targets.is_ignored * (1 + cell_weights), reduction="sum"
    )
    marking_loss = functional.binary_cross_entropy_with_logits(
        outputs[:, 1:2], targets.is_marking, cell_weights, reduction="sum"
    )
    errors = (outputs[:, 2:] - targets.geometry) * is_centre
    shape_loss = (errors.abs() * cell_weights).sum()
    return (centre_loss + 0.3 * marking_loss + shape_loss) / total_weight
