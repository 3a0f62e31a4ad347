"""Multiple-instance loss over labelled cells."""

from torch import Tensor
from torch.nn import functional

from training.condition.defect_labels import NEGATIVE, POSITIVE

POSITIVE_TARGET = 0.97
NEGATIVE_TARGET = 0.005


def compute_bag_loss(logits: Tensor, is_member: Tensor, target: float) -> Tensor:
    """Scores each bag (the member cells of one crop and defect) by its strongest cells and by all.

    A box says that a defect is somewhere inside it, not that every cell shows it.
    """
    cell_counts = is_member.sum(dim=2)
    attention = logits.detach().masked_fill(~is_member, -1e4).softmax(dim=2)
    bag_logits = (attention * logits).sum(dim=2)
    bag_losses = functional.softplus(bag_logits) - target * bag_logits

    cell_losses = functional.softplus(logits) - target * logits
    dense_losses = (cell_losses * is_member).sum(dim=2) / cell_counts.clamp(min=1)
    return ((bag_losses + dense_losses) * (cell_counts > 0)).sum(dim=1).mean()


def compute_defect_loss(logits: Tensor, labels: Tensor) -> Tensor:
    logits, labels = logits.flatten(2), labels.flatten(2)
    positive_loss = compute_bag_loss(logits, labels == POSITIVE, POSITIVE_TARGET)
    negative_loss = compute_bag_loss(logits, labels == NEGATIVE, NEGATIVE_TARGET)
    return 1.5 * positive_loss + negative_loss
