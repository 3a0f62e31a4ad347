"""A U-Net on a truncated EfficientNet-Lite0 that segments a wheel."""

from itertools import pairwise

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.common.backbone import IMAGENET_MEAN, IMAGENET_STD, LITE0, load_pretrained_backbone

# Logits 0 to 3 are the exclusive classes rim, sidewall, tread and background. Logit 4 is the
# unloaded tyre disc, which includes the parts that the arch hides or the ground flattens.
CLASS_COUNT = 4
MASK_COUNT = CLASS_COUNT + 1
SKIP_STAGE_INDICES = (4, 2, 1, 0)
DECODER_CHANNELS = (192, 96, 48, 32, 16)


def create_layer(
    input_channels: int, output_channels: int, kernel_size: int = 3, stride: int = 1
) -> nn.Sequential:
    convolution = nn.Conv2d(
        input_channels, output_channels, kernel_size, stride, padding=kernel_size // 2, bias=False
    )
    return nn.Sequential(convolution, nn.BatchNorm2d(output_channels), nn.ReLU(inplace=True))


class DecoderStage(nn.Module):
    def __init__(self, input_channels: int, skip_channels: int, channels: int) -> None:
        super().__init__()
        self.reduce_input = create_layer(input_channels, channels, 1)
        self.reduce_skip = create_layer(skip_channels, channels, 1)
        self.refine = create_layer(channels, channels, 3)

    def forward(self, features: Tensor, skip: Tensor) -> Tensor:
        reduced = self.reduce_input(features)
        upsampled = functional.interpolate(reduced, scale_factor=2, mode="bilinear")
        refined: Tensor = self.refine(upsampled + self.reduce_skip(skip))
        return refined


class SegmentationNetwork(nn.Module):
    """Maps RGB in [0, 1] to half-resolution mask logits."""

    def __init__(self) -> None:
        super().__init__()
        backbone = load_pretrained_backbone(LITE0)
        self.mean = nn.Buffer(torch.tensor(IMAGENET_MEAN).view(1, 3, 1, 1))
        self.deviation = nn.Buffer(torch.tensor(IMAGENET_STD).view(1, 3, 1, 1))
        self.stem = backbone.stem
        *early_stages, last_stage = list(backbone.stages)[:6]
        self.stages = nn.ModuleList(
            [*early_stages, nn.Sequential(*list(last_stage.children())[:3])]
        )
        self.decoder = nn.ModuleList(
            DecoderStage(input_channels, LITE0.stage_channels[stage_index], channels)
            for stage_index, (input_channels, channels) in zip(
                SKIP_STAGE_INDICES, pairwise(DECODER_CHANNELS), strict=True
            )
        )
        self.mask_head = nn.Conv2d(DECODER_CHANNELS[-1], MASK_COUNT, 1)

    def forward(self, images: Tensor) -> Tensor:
        features = self.stem((images - self.mean) / self.deviation)
        stage_outputs = []
        for stage in self.stages:
            features = stage(features)
            stage_outputs.append(features)
        for stage_index, decoder_stage in zip(SKIP_STAGE_INDICES, self.decoder, strict=True):
            features = decoder_stage(features, stage_outputs[stage_index])
        logits: Tensor = self.mask_head(features)
        return logits
