"""The loss of the text recogniser."""

import torch
from torch import Tensor
from torch.nn import functional

from training.markings.config import get_symbol_class

SPACE_CLASS = get_symbol_class(" ")
CENTRE_LOSS_WEIGHT = 0.1
MEAN_LABEL_LENGTH = 10


def compute_recogniser_loss(logits: Tensor, labels: Tensor, positions: Tensor) -> Tensor:
    """`positions` holds the rows of `Sample.positions` for the rendered crops, which come first."""
    log_probabilities = logits.log_softmax(2).transpose(0, 1)
    frame_count, crop_count, _ = log_probabilities.shape
    ctc_loss = functional.ctc_loss(
        log_probabilities,
        labels,
        torch.full((crop_count,), frame_count),
        labels.count_nonzero(1),
        reduction="sum",
        zero_infinity=True,
    )
    # Supervising the frame at each character's centre avoids CTC's slow search for an alignment.
    rendered_labels = labels[: len(positions)]
    centre_frames = ((positions + 0.5) * frame_count).long().clamp(0, frame_count - 1)
    crop_indices = torch.arange(len(positions))[:, None]
    centre_losses = -log_probabilities[centre_frames, crop_indices, rendered_labels]
    centre_loss = (centre_losses * (rendered_labels > SPACE_CLASS)).sum()
    return (ctc_loss + CENTRE_LOSS_WEIGHT * centre_loss) / (crop_count * MEAN_LABEL_LENGTH)
