"""A frozen ImageNet backbone with heads that recognise a tyre and name the view.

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

VIEWS = ("sidewall", "tread", "wheel")
"""The order of the output probabilities."""

OUTPUT_NAMES = ("view_probabilities", "tyre_score", "embeddings")
INPUT_SIDE_PX = 256
CENTRE_COUNT = 288
KERNEL_SHARPNESS = 2


class ColourNormalisation(nn.Module):
    def forward(self, pixels: Tensor) -> Tensor:
        mean, std = (torch.tensor(values).view(3, 1, 1) for values in (IMAGENET_MEAN, IMAGENET_STD))
        return (pixels.permute(0, 3, 1, 2).float() - 255 * mean) / (255 * std)


class TyreScorer(nn.Module):
    """Radial basis regression: about 1 near known tyres, and 0 far from everything known."""

    def __init__(self) -> None:
        super().__init__()
        self.mean_embedding = nn.Buffer(torch.zeros(EMBEDDING_CHANNELS))
        # A convolution, so that the export quantises the centres.
        self.centres = nn.Conv2d(EMBEDDING_CHANNELS, CENTRE_COUNT, 1, bias=False)
        self.regression = nn.Linear(CENTRE_COUNT, 1, bias=False)

    def centre_embeddings(self, embeddings: Tensor) -> Tensor:
        return nn.functional.normalize(embeddings - self.mean_embedding)

    def compute_activations(self, embeddings: Tensor) -> Tensor:
        similarities = self.centres(self.centre_embeddings(embeddings)[:, :, None, None])
        return torch.exp(KERNEL_SHARPNESS * (similarities.flatten(1) - 1))

    def forward(self, embeddings: Tensor) -> Tensor:
        scores: Tensor = self.regression(self.compute_activations(embeddings))
        return scores


class ViewNetwork(nn.Module):
    """Input: uint8 RGB (batch, height, width, 3). Outputs: see `OUTPUT_NAMES`."""

    def __init__(self) -> None:
        super().__init__()
        self.preprocess = ColourNormalisation()
        self.backbone = load_pretrained_backbone(LITE0)
        self.view_classifier = nn.Linear(EMBEDDING_CHANNELS, len(VIEWS))
        self.tyre_scorer = TyreScorer()

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        embeddings = nn.functional.normalize(self.backbone(self.preprocess(pixels)).sqrt())
        view_probabilities = self.view_classifier(embeddings).softmax(dim=1)
        return view_probabilities, self.tyre_scorer(embeddings), embeddings
