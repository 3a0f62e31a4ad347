"""A fully convolutional network that maps a greyscale photo to a logit map per channel."""

from collections.abc import Sequence

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.common.backbone import LITE2, load_pretrained_backbone
from training.condition.defect_labels import CHANNELS

OUTPUT_STRIDE_PX = 16
HEAD_CHANNELS = 96
MIDDLE_CHANNELS = LITE2.stage_channels[3] + LITE2.stage_channels[4]
LATE_CHANNELS = LITE2.stage_channels[5]
# The backbone's features have a standard deviation of about 7.
FEATURE_GAIN = 0.14
FEATURE_DROPOUT_RATE = 0.3


class ExposureNormalisation(nn.Module):
    """Divides by the local brightness, so that dim light and shade barely change the input."""

    def forward(self, pixels: Tensor) -> Tensor:
        luma = pixels.float()
        block_means = functional.avg_pool2d(luma, 32)
        local_means = functional.avg_pool2d(block_means, 5, 1, 2, count_include_pad=False)
        brightness = functional.interpolate(local_means, scale_factor=32.0, mode="bilinear")
        contrast = (luma - brightness) / (luma + brightness + 8)
        return (7 * contrast).expand(-1, 3, -1, -1)


class FeatureEncoder(nn.Module):
    """The backbone's first six stages, frozen. Outputs features at strides 16 and 32.

    Input: uint8 (batch, 1, height, width), with sides that are multiples of 32. It is greyscale
    because colour separates the training sources better than the defects.
    """

    def __init__(self) -> None:
        super().__init__()
        backbone = load_pretrained_backbone(LITE2)
        stages = list(backbone.stages)
        self.preprocess = ExposureNormalisation()
        self.early_stages = nn.Sequential(backbone.stem, *stages[:4])
        self.fifth_stage = stages[4]
        self.sixth_stage = stages[5]

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor]:
        fourth_features = self.early_stages(self.preprocess(pixels))
        fifth_features = self.fifth_stage(fourth_features)
        return torch.cat([fourth_features, fifth_features], dim=1), self.sixth_stage(fifth_features)


class DefectHead(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.middle_projection = nn.Sequential(
            nn.Dropout2d(FEATURE_DROPOUT_RATE), nn.Conv2d(MIDDLE_CHANNELS, HEAD_CHANNELS, 1)
        )
        self.late_projection = nn.Sequential(
            nn.Dropout2d(FEATURE_DROPOUT_RATE),
            nn.Conv2d(LATE_CHANNELS, 2 * HEAD_CHANNELS, 1),
            nn.ReLU(),
            nn.Conv2d(2 * HEAD_CHANNELS, HEAD_CHANNELS, 1),
            nn.Upsample(scale_factor=2.0),
        )
        self.classifier = nn.Sequential(
            nn.ReLU(),
            nn.AvgPool2d(3, 1, 1),
            nn.Conv2d(HEAD_CHANNELS, HEAD_CHANNELS, 1),
            nn.ReLU(),
            nn.Conv2d(HEAD_CHANNELS, len(CHANNELS), 1),
        )

    def forward(self, middle_features: Tensor, late_features: Tensor) -> Tensor:
        logits: Tensor = self.classifier(
            self.middle_projection(FEATURE_GAIN * middle_features)
            + self.late_projection(FEATURE_GAIN * late_features)
        )
        return logits


class DefectNetwork(nn.Module):
    """Averages the logits of several heads over one pass of the encoder."""

    def __init__(self, heads: Sequence[DefectHead]) -> None:
        super().__init__()
        self.encoder = FeatureEncoder()
        self.heads = nn.ModuleList(heads)

    def forward(self, pixels: Tensor) -> Tensor:
        features = self.encoder(pixels)
        return torch.stack([head(*features) for head in self.heads]).mean(dim=0)
