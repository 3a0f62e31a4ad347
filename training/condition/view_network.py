"""A frozen ImageNet backbone with a linear head that names the view, or finds no tyre.

The backbone is not fine-tuned: its knowledge of unrelated objects is what rejects them.
"""

import torch
from torch import Tensor, nn

from training.common.backbone import (
    EMBEDDING_CHANNELS,
    IMAGENET_MEAN,
    IMAGENET_STD,
    LITE0,
    load_pretrained_backbone,
)

VIEWS = ("other", "sidewall", "tread", "wheel")
"""The order of the output probabilities."""

INPUT_SIDE_PX = 256


class ColourNormalisation(nn.Module):
    def forward(self, pixels: Tensor) -> Tensor:
        mean, std = (torch.tensor(values).view(3, 1, 1) for values in (IMAGENET_MEAN, IMAGENET_STD))
        return (pixels.permute(0, 3, 1, 2).float() - 255 * mean) / (255 * std)


class ViewNetwork(nn.Module):
    """Input: uint8 RGB (batch, height, width, 3). Outputs: probabilities and unit embeddings."""

    def __init__(self) -> None:
        super().__init__()
        self.preprocess = ColourNormalisation()
        self.backbone = load_pretrained_backbone(LITE0)
        self.classifier = nn.Linear(EMBEDDING_CHANNELS, len(VIEWS))

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor]:
        embeddings = nn.functional.normalize(self.backbone(self.preprocess(pixels)).sqrt())
        return self.classifier(embeddings).softmax(dim=1), embeddings
